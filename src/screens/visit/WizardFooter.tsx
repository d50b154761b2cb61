import { isLocationSettled } from '@doorproof/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../../components';
import { useAttempt } from '../../components/visits';
import { useToast } from '../../hooks';
import { selectLocationBlocker, useAppSelector, useField } from '../../redux';
import type { StepProps } from './steps';

interface WizardFooterProps extends StepProps {
  /** Submit was pressed with problems still to fix. */
  onUnready: () => void;
}

export function WizardFooter({ draft, steps, onUnready }: WizardFooterProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { drafts } = useField();
  const { attempt, busy } = useAttempt();
  const blocker = useAppSelector(selectLocationBlocker);
  const { current, previous, next, problems, goTo } = steps;
  const awaitsFix =
    current === 'location' && !blocker && !isLocationSettled(draft.record);

  function submit() {
    if (problems.length > 0) {
      toast(t('visit.review.unready'), 'failed');
      onUnready();
    } else {
      void attempt(drafts.submit(draft.id));
    }
  }

  return (
    <Row gap="md">
      {previous && (
        <IconButton
          raised
          icon={ChevronLeft}
          label={t('visit.previous')}
          onPress={() => goTo(previous)}
        />
      )}
      {next ? (
        <Button
          grow
          label={t('visit.next')}
          disabled={awaitsFix}
          onPress={() => goTo(next)}
        />
      ) : (
        <Button
          grow
          label={t('visit.submit')}
          busy={busy}
          disabled={blocker === 'denied'}
          onPress={submit}
        />
      )}
    </Row>
  );
}
