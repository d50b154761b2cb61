import type { Clock } from './basics';

// Hermes and browsers both have it, but React Native's types leave it out.
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
