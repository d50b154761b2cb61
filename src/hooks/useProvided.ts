import { useContext, type Context } from 'react';

/** The value of a context that `App` always provides. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This component must be rendered inside App.');
  }
  return value;
}
