import { describeProblem, type VisitProblem } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Banner, Card, MenuRow, Section } from '../../../components';
import {
  isAnswerField,
  LocationBlocked,
  ReferralNote,
  VisitSummary,
} from '../../../components/visits';
import { useTerms } from '../../../hooks';
import { selectLocationBlocker, useAppSelector } from '../../../redux';
import { STEP_ICONS } from '../StepStrip';
import type { StepProps } from './step-props';

export function ReviewStep({ draft, steps: { problems, goTo } }: StepProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const denied = useAppSelector(selectLocationBlocker) === 'denied';

  function placeOf(problem: VisitProblem) {
    const step = t(`visit.step.${problem.step}`);
    return isAnswerField(problem.field) && problem.field !== problem.step
      ? t('visit.review.where', {
          step,
          field: terms(`answer.${problem.field}`),
        })
      : step;
  }

  return (
    <>
      {denied && <LocationBlocked blocker="denied" />}
      {problems.length > 0 ? (
        <Section title={t('visit.review.problems', { count: problems.length })}>
          <Card flush bar="red">
            {problems.map(problem => (
              <MenuRow
                key={`${problem.field} ${problem.code}`}
                icon={STEP_ICONS[problem.step]}
                tone="red"
                label={placeOf(problem)}
                detail={describeProblem(problem, terms)}
                onPress={() => goTo(problem.step)}
              />
            ))}
          </Card>
        </Section>
      ) : (
        !denied && <Banner tone="green" message={t('visit.review.ready')} />
      )}
      <ReferralNote note={draft.case.reviewNote} />
      <VisitSummary visit={draft} />
    </>
  );
}
