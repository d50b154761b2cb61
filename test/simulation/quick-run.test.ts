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

test('a visit that is refused after a restore in mid-upload still arrives whole', async () => {
  const schedule = [
    { does: 'visitAgain', phone: 0, pick: 0, document: true, ending: 'submit' },
    { does: 'network', phone: 0, fates: ['arrives', 'arrives'] },
    { does: 'backUp' },
    { does: 'network', phone: 0, fates: ['arrives'] },
    { does: 'restore' },
    { does: 'cancel', pick: 0 },
    { does: 'wait', ms: 31_000 },
    { does: 'wait', ms: 31_000 },
  ];
  expect(await simulate({ examples: [[schedule]], numRuns: 1 })).toEqual({
    schedules: 1,
    refused: 1,
    restores: 1,
  });
}, 60_000);
