import { setImmediate } from 'node:timers/promises';

/** Lets all work that waits on no timer run to its end. */
export async function settle() {
  await setImmediate();
  await setImmediate();
}

/** A clock that moves only when the test moves it. */
export function createFakeClock(startsAt = Date.now()) {
  const timers = new Set<{ dueAt: number; run: () => void }>();
  let elapsed = 0;

  const firstDue = (until: number) =>
    [...timers]
      .filter(timer => timer.dueAt <= until)
      .sort((one, other) => one.dueAt - other.dueAt)[0];

  /** Fires each timer at its time, and lets the app finish with it before the next. */
  async function advance(ms: number) {
    const until = elapsed + ms;
    await settle();
    for (let timer = firstDue(until); timer; timer = firstDue(until)) {
      timers.delete(timer);
      elapsed = Math.max(elapsed, timer.dueAt);
      timer.run();
      await settle();
    }
    elapsed = Math.max(elapsed, until);
  }

  return {
    now: () => startsAt + elapsed,
    elapsed: () => elapsed,
    after(ms: number, run: () => void) {
      const timer = { dueAt: elapsed + ms, run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance,

    /** Time passes as for a suspended app: timers fire late, and once. Use it for days. */
    async sleep(ms: number) {
      await settle();
      elapsed += ms;
      await advance(0);
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
