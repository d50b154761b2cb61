import {
  OUTCOMES,
  REASONS_BY_OUTCOME,
  type Answers,
  type Outcome,
} from '@doorproof/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, Dropdown, OUTCOME_ICONS } from '../../../components';
import { useTerms } from '../../../hooks';
import type { BoundAnswer } from './useAnswers';

export const OutcomeInput = memo(function Outcomes(
  field: BoundAnswer<Answers['outcome']>,
) {
  const { t } = useTranslation();
  const terms = useTerms();
  return (
    <ChoiceChips
      {...field}
      labelHidden
      options={OUTCOMES.map(value => ({
        value,
        label: terms(`outcome.${value}`),
        icon: OUTCOME_ICONS[value],
      }))}
      hint={field.value ? t(`visit.outcome.means.${field.value}`) : undefined}
    />
  );
});

interface ReasonInputProps extends BoundAnswer<Answers['reasonCode']> {
  outcome: Outcome;
}

export const ReasonInput = memo(function Reasons({
  outcome,
  ...field
}: ReasonInputProps) {
  const terms = useTerms();
  const options = REASONS_BY_OUTCOME[outcome].map(value => ({
    value,
    label: terms(`reason.${value}`),
  }));
  return options.length > 0 && <Dropdown {...field} options={options} />;
});
