import type { Case } from '@doorproof/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import { useAttempt } from '../../components/visits';
import {
  selectDraft,
  selectSyncStatus,
  useAppSelector,
  useField,
} from '../../redux';

interface StartVisitProps {
  item: Case;
}

export function StartVisit({ item: { id: caseId, status } }: StartVisitProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts, checkSpace } = useField();
  const { attempt, busy } = useAttempt();
  const lowSpace = useAppSelector(state => selectSyncStatus(state).lowSpace);
  const hasDraft = useAppSelector(
    state => selectDraft(state, caseId) !== undefined,
  );
  const begin = status === 'referred_back' ? 'restart' : 'start';
  useFocusEffect(useCallback(() => void checkSpace(), [checkSpace]));

  async function start() {
    if (await attempt(drafts.start(caseId))) {
      navigation.navigate('Visit', { caseId });
    }
  }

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
        onPress={start}
      />
    </>
  );
}
