import { expect, test } from 'vitest';
import { simulate } from './simulate';

// The seed is fixed, so that a failure here comes from a change and not from luck.
test(
  'no visit is lost, doubled or stuck in 20 schedules of faults',
  { timeout: 180_000 },
  async () => {
    const counts = await simulate({ numRuns: 20, seed: 1, endOnFailure: true });

    for (const ending of ['accepted', 'acceptedAgain', 'refused', 'restores']) {
      expect(counts[ending], ending).toBeGreaterThan(0);
    }
  },
);
