import { LIMITS } from '@doorproof/domain';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FormFailure,
  LinkButton,
  OfflineBanner,
  Screen,
} from '../../components';
import { useNumbers, useOutcomeToast } from '../../hooks';
import { useRuntime } from '../../redux';
import type { SheetFile } from './useSheetFile';

interface ChooseSheetProps {
  sheetFile: SheetFile;
}

export function ChooseSheet({ sheetFile }: ChooseSheetProps) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const numbers = useNumbers();
  const tell = useOutcomeToast();

  async function downloadTemplate() {
    tell(await api.share('sheetTemplate', {}, 'doorproof-template.xlsx'));
  }

  return (
    <Screen title={t('intake.title')} width="full" centred>
      <OfflineBanner />
      <EmptyState
        icon={FileSpreadsheet}
        title={t('intake.choose.title')}
        message={t('intake.choose.message', {
          max: numbers.count(LIMITS.importRows),
        })}
      >
        <FormFailure message={sheetFile.failure} />
        <Button
          label={t('common.chooseFile')}
          busy={sheetFile.busy}
          onPress={sheetFile.choose}
        />
        <LinkButton
          centred
          icon={Download}
          label={t('intake.choose.template')}
          onPress={downloadTemplate}
        />
      </EmptyState>
    </Screen>
  );
}
