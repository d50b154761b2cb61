import {
  assessVisit,
  describeFlag,
  LIMITS,
  OUTCOMES,
  REASONS_BY_OUTCOME,
  shortestRemarks,
  textLength,
} from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ChoiceChips,
  Column,
  Dropdown,
  OUTCOME_ICONS,
  Text,
  TextField,
} from '../../../components';
import { useTerms } from '../../../hooks';
import type { StepProps } from './step-props';
import { useAnswers } from './useAnswers';

// Room past the limit, so that a long paste is shortened by its writer and not cut off.
const TYPING_ROOM = 5 * LIMITS.remarks.max;

export function OutcomeStep({ draft, steps }: StepProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const answer = useAnswers({ draft, steps });
  const { outcome, remarks } = draft.record;
  const reasons = outcome ? REASONS_BY_OUTCOME[outcome] : [];
  const { distanceM, flags } = assessVisit(draft.record, draft.case);
  const mismatch = flags.find(({ code }) => code === 'location_mismatch');
  const length = textLength(remarks);
  const min = shortestRemarks(distanceM);
  const { max } = LIMITS.remarks;

  return (
    <>
      <ChoiceChips
        {...answer('outcome')}
        labelHidden
        options={OUTCOMES.map(value => ({
          value,
          label: terms(`outcome.${value}`),
          icon: OUTCOME_ICONS[value],
        }))}
        hint={outcome ? t(`visit.outcome.means.${outcome}`) : undefined}
      />
      {reasons.length > 0 && (
        <Dropdown
          {...answer('reasonCode')}
          options={reasons.map(value => ({
            value,
            label: terms(`reason.${value}`),
          }))}
        />
      )}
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
