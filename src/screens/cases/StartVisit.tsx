import type { Case } from '@doorproof/domain';
import { useFocusEffect } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import {
  selectDraft,
  selectSyncStatus,
  useAppSelector,
  useField,
} from '../../redux';
import { useOpenVisit } from './useOpenVisit';

interface StartVisitProps {
  item: Case;
}

export function StartVisit({ item: { id: caseId, status } }: StartVisitProps) {
  const { t } = useTranslation();
  const { checkSpace } = useField();
  const { open, busy } = useOpenVisit();
  const lowSpace = useAppSelector(state => selectSyncStatus(state).lowSpace);
  const hasDraft = useAppSelector(
    state => selectDraft(state, caseId) !== undefined,
  );
  const begin = status === 'referred_back' ? 'restart' : 'start';
  useFocusEffect(useCallback(() => void checkSpace(), [checkSpace]));

  return (
    <>
      {lowSpace && (
        <Banner
          tone="amber"
          icon={HardDrive}
          title={t('cases.detail.lowSpaceTitle')}
          message={t('cases.detail.lowSpace')}
        />
      )}
      <Button
        label={t(`cases.detail.${hasDraft ? 'continue' : begin}`)}
        busy={busy}
        onPress={() => open(caseId)}
      />
    </>
  );
}
