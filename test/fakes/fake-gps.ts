import { SECOND_MS } from '@doorproof/domain';
import type { Clock, Fix, Gps } from '../../src/platform';
import { DOOR } from '../fake-api/samples';

/** Reports its own fields as a fix each second of the clock. Change them to steer it. */
export function createFakeGps(clock: Clock) {
  const gps = {
    ...DOOR,
    /** Null gives no fix at all, as in a basement. */
    accuracyM: 8 as number | null,
    mocked: false,
    switchedOn: true,
    /** What a new watch is given first, in place of a true fix. */
    cached: null as Fix | null,
    watching: false,
  };

  const watch: Gps['watch'] = (onFix, onFault) => {
    if (gps.watching) {
      throw new Error('Only one GPS watch may run at a time');
    }
    gps.watching = true;
    let stopped = false;
    let stopTimer = () => {};

    function report(cached?: Fix | null) {
      const { lat, lon, accuracyM, mocked } = gps;
      stopTimer = clock.after(SECOND_MS, report);
      if (!gps.switchedOn) {
        stopTimer();
        onFault('switched_off');
      } else if (cached) {
        onFix(cached);
      } else if (accuracyM !== null) {
        onFix({ lat, lon, accuracyM, mocked, fixedAt: clock.now() });
      }
    }

    void Promise.resolve().then(() => stopped || report(gps.cached));
    return () => {
      stopped = true;
      gps.watching = false;
      stopTimer();
    };
  };

  return Object.assign(gps, { watch });
}
