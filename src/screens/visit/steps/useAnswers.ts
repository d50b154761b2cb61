import { messagesByField, type Answers } from '@doorproof/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTerms } from '../../../hooks';
import { useField } from '../../../redux';
import type { StepProps } from './step-props';

/** An input's props for one answer. */
export interface BoundAnswer<Value> {
  label: string;
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** Binds inputs straight to the stored draft, so that no form holds a copy that a kill could lose. */
export function useAnswers({ draft, steps }: StepProps) {
  const terms = useTerms();
  const { drafts } = useField();
  const errors = messagesByField(steps.problems, terms);
  // Each field keeps its function, so that a keystroke draws only its own input again.
  const changerOf = useMemo(
    () =>
      weakMapMemoize(
        (field: keyof Answers) => (value: unknown) =>
          drafts.edit(draft.id, { [field]: value }),
      ),
    [drafts, draft.id],
  );

  return <Field extends keyof Answers>(
    field: Field,
  ): BoundAnswer<Answers[Field]> => ({
    label: terms(`answer.${field}`),
    value: draft.record[field],
    error: errors[field],
    onChange: changerOf(field),
  });
}
