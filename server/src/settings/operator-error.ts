/** Something for the operator to put right. Its message says what, so it prints without a stack. */
export class OperatorError extends Error {}

/** For a promise's `catch`: says which setting is at fault, and then what went wrong. */
export const blame =
  (fault: string) =>
  (cause: NodeJS.ErrnoException): never => {
    throw new OperatorError(`${fault}: ${cause.message || cause.code}`, {
      cause,
    });
  };
