import { check, messagesByField, type Translate } from '@doorproof/domain';
import { toNestErrors } from '@hookform/resolvers';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type * as z from 'zod';
import {
  useFailureText,
  useRefusedFields,
  type Failure,
} from './useFailureText';
import { useTerms } from './useTerms';

interface CheckedFormOptions<Input, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  defaults: NoInfer<DefaultValues<Input>>;
  save: (values: Output) => Promise<{ data?: Saved; error?: Failure }>;
  onSaved?: (saved: Saved, values: Output) => void;
}

const resolverFor =
  <Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    terms: Translate,
  ): Resolver<Input, unknown, Output> =>
  (input, _context, options) => {
    const checked = check(schema, input);
    if (checked.ok) {
      return { values: checked.value, errors: {} };
    }
    const errors = Object.entries(messagesByField(checked.problems, terms)).map(
      ([field, message]) => [field, { type: 'check', message }] as const,
    );
    return {
      values: {},
      errors: toNestErrors(Object.fromEntries(errors), options),
    };
  };

/**
 * A form that a domain schema checks. When the save fails, the server's
 * problems land on their fields, and any other reason becomes `failure`.
 */
export function useCheckedForm<Input extends FieldValues, Output, Saved>({
  schema,
  defaults,
  save,
  onSaved,
}: CheckedFormOptions<Input, Output, Saved>) {
  const terms = useTerms();
  const failureText = useFailureText();
  const refusedFields = useRefusedFields();
  const form = useForm({
    defaultValues: defaults,
    resolver: resolverFor(schema, terms),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  function showFailure(failure: Failure) {
    const refused = Object.entries(refusedFields(failure)).filter(
      ([field]) => get(form.getValues(), field) !== undefined,
    );
    refused.forEach(([field, message], index) =>
      form.setError(
        field as Path<Input>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    if (refused.length === 0) {
      form.setError('root', { message: failureText(failure) });
    }
  }

  const checkAndSave = form.handleSubmit(async values => {
    const result = await save(values);
    if (result.error) {
      showFailure(result.error);
    } else {
      onSaved?.(result.data as Saved, values);
    }
  });

  return {
    ...form,
    busy: isSubmitting,
    unsaved: isDirty,
    failure: errors.root?.message,
    showFailure,
    submit() {
      if (!isSubmitting) {
        void checkAndSave();
      }
    },
  };
}
