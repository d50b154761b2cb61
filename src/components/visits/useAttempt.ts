import { describeProblem } from '@doorproof/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTerms, useToast } from '../../hooks';
import type { Mishap } from '../../services';

/** Waits for a change to a visit, says aloud why it failed, and resolves to whether it worked. */
export function useAttempt() {
  const { t } = useTranslation();
  const terms = useTerms();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  const describe = (mishap: Mishap) =>
    mishap.kind === 'problems'
      ? mishap.problems
          .map(problem => describeProblem(problem, terms))
          .join(' ')
      : t(`visit.mishap.${mishap.kind}`);

  async function attempt(change: Promise<Mishap | null>): Promise<boolean> {
    setBusy(true);
    const mishap = await change;
    setBusy(false);
    if (mishap) {
      toast(describe(mishap), 'failed');
    }
    return mishap === null;
  }

  return { attempt, busy };
}
