import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@doorproof/domain';
import fc from 'fast-check';

export const PHONES = 3;
export const EXECUTIVES = 2;
export const CASES = 4;

const phone = fc.nat(PHONES - 1);
const executive = fc.nat(EXECUTIVES - 1);
/** Picks among whatever the step can apply to at that moment. */
const pick = fc.nat(CASES - 1);

const fate = fc.oneof(
  { weight: 2, arbitrary: fc.constantFrom('arrives', 'slow') },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      'dropped',
      'replyLost',
      'doubled',
      'late',
      'portal',
    ),
  },
);

const step = (weight: number, does: string, details = {}) => ({
  weight,
  arbitrary: fc.record(
    { does: fc.constant(does), ...details },
    { noNullPrototype: true },
  ),
});

const visit = {
  phone,
  pick,
  document: fc.boolean(),
  ending: fc.constantFrom('submit', 'submit', 'submit', 'leave', 'discard'),
};

const steps = fc.oneof(
  step(11, 'network', {
    phone,
    fates: fc.array(fate, { minLength: 1, maxLength: 10 }),
  }),
  step(6, 'visit', visit),
  step(5, 'visitAgain', visit),
  step(2, 'wait', {
    ms: fc.constantFrom(31 * SECOND_MS, 2 * MINUTE_MS, 20 * MINUTE_MS),
  }),
  step(2, 'reconnect', { phone, lasting: fc.boolean() }),
  step(1, 'loseSignal', { phone }),
  step(2, 'lateArrivals'),
  step(1, 'cancel', { pick }),
  step(2, 'reassign', { pick, executive }),
  step(1, 'review', {
    pick,
    decision: fc.constantFrom('refer_back', 'approve', 'reject'),
  }),
  step(1, 'handOver', { phone, executive }),
  step(1, 'expireTokens'),
  step(1, 'setClock', {
    phone,
    offsetMs: fc.constantFrom(0, -HOUR_MS, HOUR_MS, -4 * DAY_MS, 4 * DAY_MS),
  }),
  step(1, 'restart', { phone }),
  step(4, 'spoilWrite', {
    phone,
    nth: fc.integer({ min: 1, max: 16 }),
    how: fc.constantFrom('fail', 'killBefore', 'killAfter'),
  }),
  step(2, 'backUp'),
  step(2, 'restore'),
);

export const schedules = fc.array(steps, { maxLength: 40, size: 'max' });
