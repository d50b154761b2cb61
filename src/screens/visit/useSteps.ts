import { validateVisit, VISIT_STEPS, type VisitStep } from '@doorproof/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useRef, useState } from 'react';
import { useField } from '../../redux';
import { filesOf, problemsOf, type Visit } from '../../services';
import { useFromDraft } from './useFromDraft';

export type StepMark = 'done' | 'error' | null;

/** Until an outcome says otherwise, Contact counts as done only with all that Positive needs. */
const isContactAnswered = ({ record, case: site }: Visit) =>
  validateVisit(
    { ...record, outcome: record.outcome ?? 'positive' },
    site,
  ).every(({ step }) => step !== 'contact');

const standingOf = weakMapMemoize((draft: Visit) => ({
  current: draft.step,
  problems: problemsOf(draft),
  contactAnswered: isContactAnswered(draft),
  hasDocuments: filesOf(draft, 'document').length > 0,
}));

const isAlike = (one: unknown, other: unknown) =>
  one === other || JSON.stringify(one) === JSON.stringify(other);

/** Where the executive is in the wizard, and how each step stands. */
export function useSteps(visitId: string) {
  const navigation = useNavigation();
  const { drafts } = useField();
  const { current, problems, contactAnswered, hasDocuments } = useFromDraft(
    visitId,
    standingOf,
    isAlike,
  );
  const index = VISIT_STEPS.indexOf(current);
  const previous = VISIT_STEPS[index - 1];
  const [furthest, setFurthest] = useState(index);
  const adding = useRef<Promise<unknown>>(Promise.resolve());

  // A step shows its errors only once the executive has gone past it.
  const isPassed = (step: VisitStep) => VISIT_STEPS.indexOf(step) < furthest;

  const goTo = useCallback(
    (step: VisitStep) => {
      void adding.current.then(() => {
        setFurthest(reached => Math.max(reached, VISIT_STEPS.indexOf(step)));
        drafts.goTo(visitId, step);
      });
    },
    [drafts, visitId],
  );

  function markOf(step: VisitStep): StepMark {
    if (problems.some(problem => problem.step === step)) {
      return isPassed(step) ? 'error' : null;
    }
    const untouched =
      step === 'review' ||
      (step === 'contact' && !contactAnswered) ||
      (step === 'documents' && !isPassed(step) && !hasDocuments);
    return untouched ? null : 'done';
  }

  // Android's Back goes back one step. Any other way out leaves, with the draft kept.
  usePreventRemove(previous !== undefined, ({ data: { action } }) =>
    previous && action.type === 'GO_BACK'
      ? goTo(previous)
      : navigation.dispatch(action),
  );

  return {
    current,
    previous,
    next: VISIT_STEPS[index + 1],
    problems: problems.filter(({ step }) => isPassed(step)),
    goTo,
    markOf,
    /** Leaving sooner would close the camera on its shot, or let Submit overtake the file. */
    stayFor: <Result>(file: Promise<Result>) => (adding.current = file),
  };
}

export type Steps = ReturnType<typeof useSteps>;

export interface FrameProps {
  visitId: string;
  steps: Steps;
}
