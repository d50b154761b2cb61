import {
  assessVisit,
  describeFlag,
  LIMITS,
  shortestRemarks,
  textLength,
} from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Column, Text, TextField } from '../../../components';
import { useTerms } from '../../../hooks';
import { OutcomeInput, ReasonInput } from './OutcomeInputs';
import type { StepProps } from './step-props';
import { useAnswers } from './useAnswers';

// Room past the limit, so that a long paste is shortened by its writer and not cut off.
const TYPING_ROOM = 5 * LIMITS.remarks.max;

export function OutcomeStep({ draft, steps }: StepProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const answer = useAnswers({ draft, steps });
  const { outcome, remarks } = draft.record;
  const { distanceM, flags } = assessVisit(draft.record, draft.case);
  const mismatch = flags.find(({ code }) => code === 'location_mismatch');
  const length = textLength(remarks);
  const min = shortestRemarks(distanceM);
  const { max } = LIMITS.remarks;

  return (
    <>
      <OutcomeInput {...answer('outcome')} />
      {outcome && <ReasonInput {...answer('reasonCode')} outcome={outcome} />}
      {mismatch && (
        <Banner
          tone="amber"
          title={t('visit.outcome.explain')}
          message={describeFlag(mismatch, terms)}
        />
      )}
      <Column gap="xs">
        <TextField
          {...answer('remarks')}
          multiline
          placeholder={t('visit.outcome.remarksHint')}
          maxLength={TYPING_ROOM}
        />
        <Text variant="caption" tone={length > max ? 'red' : 'muted'}>
          {length < min
            ? t('visit.outcome.counterShort', { length, min })
            : t('visit.outcome.counter', { length, max })}
        </Text>
      </Column>
    </>
  );
}
