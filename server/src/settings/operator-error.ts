/** Something for the operator to put right. Its message says what, so it prints without a stack. */
export class OperatorError extends Error {}
