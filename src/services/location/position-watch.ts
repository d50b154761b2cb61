import { MINUTE_MS, SECOND_MS } from '@doorproof/domain';
import type { Fix, LocationFault, PermissionState, Stop } from '../../platform';
import {
  positionChanged,
  selectFix,
  selectLocationBlocker,
  type LocationBlocker,
} from '../../redux/slices/position-slice';
import type { FieldContext } from '../field-context';
import { startStopwatch } from '../stopwatch';

const RECENT_MS = 2 * MINUTE_MS;

// Location can be switched on from the quick settings, which the app is never told of.
const REWATCH_MS = 3 * SECOND_MS;

const BLOCKERS: Record<PermissionState, LocationBlocker | null> = {
  granted: null,
  approximate: 'approximate',
  denied: 'denied',
  blocked: 'denied',
};

/** Owns the device's one GPS watch, which runs while the app is open and anything follows it. */
export function createPositionWatch({
  platform: { clock, foreground, reportCrash },
  kit: { gps, permissions },
  store: { dispatch, getState },
}: FieldContext) {
  const followers = new Set<{ onFix?: (fix: Fix) => void }>();
  let permission: PermissionState | undefined;
  let stopWatch: Stop | undefined;
  let cancelRewatch: Stop | undefined;
  let ageMs = () => Infinity;

  const recentFix = (): Fix | null =>
    ageMs() <= RECENT_MS ? selectFix(getState()) : null;

  function stop(): void {
    stopWatch?.();
    cancelRewatch?.();
    stopWatch = undefined;
  }

  function watch(granted: PermissionState): void {
    // The first fix may be cached from the last address, so only one that follows it counts.
    let previousAt = Infinity;

    function onFix(fix: Fix): void {
      const isNew = fix.fixedAt > previousAt;
      previousAt = fix.fixedAt;
      cancelRewatch?.();
      dispatch(positionChanged({ blocker: BLOCKERS[granted] }));
      if (isNew && fix.accuracyM > 0) {
        ageMs = startStopwatch(clock);
        dispatch(positionChanged({ fix }));
        [...followers].forEach(follower => follower.onFix?.(fix));
      }
    }

    function onFault(fault: LocationFault): void {
      if (fault !== 'unavailable') {
        dispatch(positionChanged({ blocker: fault, fix: null }));
        cancelRewatch?.();
        cancelRewatch = clock.after(REWATCH_MS, () => watch(granted));
      }
    }

    stop();
    // A watch that reports no fault is running, even indoors where it finds nothing.
    cancelRewatch = clock.after(REWATCH_MS, () =>
      dispatch(positionChanged({ blocker: BLOCKERS[granted] })),
    );
    stopWatch = gps.watch(onFix, onFault);
  }

  function reconcile(): void {
    const wanted = followers.size > 0 && foreground.get();
    if (!wanted || !permission || BLOCKERS[permission] === 'denied') {
      stop();
    } else if (!stopWatch) {
      dispatch(positionChanged({ fix: recentFix() }));
      watch(permission);
    }
  }

  function learn(state: PermissionState): void {
    if (state !== permission) {
      permission = state;
      stop();
      dispatch(positionChanged({ blocker: BLOCKERS[state], fix: null }));
    }
    reconcile();
  }

  const recheck = () =>
    void permissions.check('location').then(learn).catch(reportCrash);

  foreground.subscribe(open =>
    open && followers.size > 0 ? recheck() : stop(),
  );

  return {
    recentFix,

    /** Whether a fix could come: the watch runs, and no setting stands in its way. */
    isSearching: (): boolean =>
      stopWatch !== undefined && selectLocationBlocker(getState()) === null,

    /** Keeps the position in the store until stopped. It never asks for permission. */
    follow(onFix?: (fix: Fix) => void): Stop {
      const follower = { onFix };
      followers.add(follower);
      recheck();
      return () => {
        followers.delete(follower);
        reconcile();
      };
    },

    askPermission: (): Promise<void> =>
      permissions.request('location').then(learn).catch(reportCrash),

    /** Opens the setting that lifts the present blocker. */
    openSettings: (): Promise<void> =>
      permissions.openSettings(
        selectLocationBlocker(getState()) === 'switched_off'
          ? 'location_switch'
          : 'app',
      ),
  };
}

export type PositionWatch = ReturnType<typeof createPositionWatch>;
