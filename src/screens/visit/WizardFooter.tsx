import { isLocationSettled, type VisitStep } from '@doorproof/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, IconButton, Row } from '../../components';
import { useAttempt } from '../../components/visits';
import { usePlatform } from '../../hooks';
import { selectLocationBlocker, useAppSelector, useField } from '../../redux';
import { useFromDraft } from './useFromDraft';
import type { FrameProps } from './useSteps';

interface WizardFooterProps extends FrameProps {
  /** Submit was pressed with problems still to fix. */
  onUnready: () => void;
}

const DOUBLE_TAP_MS = 500;

export function WizardFooter({ visitId, steps, onUnready }: WizardFooterProps) {
  const { t } = useTranslation();
  const { drafts } = useField();
  const { clock } = usePlatform();
  const { attempt, busy } = useAttempt();
  const blocker = useAppSelector(selectLocationBlocker);
  const [unready, setUnready] = useState(false);
  const [justArrived, setJustArrived] = useState(false);
  const { current, previous, next, problems, goTo } = steps;
  const located = useFromDraft(visitId, ({ record }) =>
    isLocationSettled(record),
  );
  const awaitsFix = current === 'location' && !blocker && !located;

  // Submit takes the place of Next, where a double tap would skip the review.
  function goOn(step: VisitStep) {
    goTo(step);
    if (step === 'review') {
      setJustArrived(true);
      clock.after(DOUBLE_TAP_MS, () => setJustArrived(false));
    }
  }

  function submit() {
    if (problems.length > 0) {
      setUnready(true);
      onUnready();
    } else {
      void attempt(drafts.submit(visitId));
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
            onPress={() => goOn(next)}
          />
        ) : (
          <Button
            grow
            label={t('visit.submit')}
            busy={busy}
            disabled={justArrived || blocker === 'denied'}
            onPress={submit}
          />
        )}
      </Row>
    </>
  );
}
