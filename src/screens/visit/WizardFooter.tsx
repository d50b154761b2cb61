import { isLocationSettled } from '@doorproof/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, IconButton, Row } from '../../components';
import { useAttempt } from '../../components/visits';
import { selectLocationBlocker, useAppSelector, useField } from '../../redux';
import type { StepProps } from './steps';

interface WizardFooterProps extends StepProps {
  /** Submit was pressed with problems still to fix. */
  onUnready: () => void;
}

export function WizardFooter({ draft, steps, onUnready }: WizardFooterProps) {
  const { t } = useTranslation();
  const { drafts } = useField();
  const { attempt, busy } = useAttempt();
  const blocker = useAppSelector(selectLocationBlocker);
  const [unready, setUnready] = useState(false);
  const { current, previous, next, problems, goTo } = steps;
  const awaitsFix =
    current === 'location' && !blocker && !isLocationSettled(draft.record);

  function submit() {
    if (problems.length > 0) {
      setUnready(true);
      onUnready();
    } else {
      void attempt(drafts.submit(draft.id));
    }
  }

  return (
    <>
      <FieldError
        message={
          unready && !next && problems.length > 0
            ? t('visit.review.unready')
            : undefined
        }
      />
      <Row gap="md">
        {previous && (
          <IconButton
            raised
            icon={ChevronLeft}
            label={t('common.previous')}
            onPress={() => goTo(previous)}
          />
        )}
        {next ? (
          <Button
            grow
            label={t('common.next')}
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
    </>
  );
}
