import { useFailureText, type Failure } from './useFailureText';
import { useToast } from './useToast';

/** Says why a call to the server failed, or else says `done`. */
export function useOutcomeToast() {
  const toast = useToast();
  const failureText = useFailureText();
  return ({ error }: { error?: Failure }, done?: string): void => {
    if (error) {
      toast(failureText(error), 'failed');
    } else if (done !== undefined) {
      toast(done);
    }
  };
}
