import {
  isAccurate,
  isLocationSettled,
  LIMITS,
  SECOND_MS,
  type Capture,
} from '@doorproof/domain';
import type { Fix, Stop } from '../../platform';
import { positionChanged } from '../../redux/slices/position-slice';
import type { FieldContext } from '../field-context';
import { whileDraft, withRecord, type Visit } from '../visits/visit';
import type { PositionWatch } from './position-watch';

const SECONDS_A_TRY = LIMITS.gps.captureMs / SECOND_MS;

const foundBy = (fix: Fix, now: number) => ({
  gpsLat: fix.lat,
  gpsLon: fix.lon,
  gpsAccuracyM: fix.accuracyM,
  gpsFixAt: new Date(fix.fixedAt).toISOString(),
  capturedAt: new Date(now).toISOString(),
});

/** Takes a draft's fix: up to three tries, which end at the first fix that is accurate enough. */
export function createCaptureService(
  { platform: { clock }, store: { dispatch }, ledger }: FieldContext,
  position: PositionWatch,
) {
  let running: { visitId: string; stop: Stop } | undefined;

  function cancel(): void {
    running?.stop();
    running = undefined;
    dispatch(positionChanged({ capture: null }));
  }

  function run({ id, record }: Visit): Stop {
    // A second capture leaves the first in place until it has a result of its own.
    const isRetake = isLocationSettled(record);
    let failedCaptures = isRetake ? 0 : record.failedCaptures;
    let secondsLeft = SECONDS_A_TRY;
    let best: Partial<Capture> = isRetake
      ? {}
      : { gpsAccuracyM: record.gpsAccuracyM };
    let mocked = false;

    function keep(): void {
      const change = (draft: Visit) =>
        withRecord(draft, {
          ...best,
          failedCaptures,
          gpsMocked: draft.record.gpsMocked || mocked,
        });
      ledger.note(id, whileDraft(change));
    }

    function show(): void {
      const attempt = failedCaptures + 1;
      const accuracyM = best.gpsAccuracyM ?? null;
      dispatch(
        positionChanged({ capture: { attempt, secondsLeft, accuracyM } }),
      );
    }

    function finish(): void {
      keep();
      cancel();
    }

    function onFix(fix: Fix): void {
      mocked ||= fix.mocked;
      if (fix.accuracyM <= (best.gpsAccuracyM ?? Infinity)) {
        best = foundBy(fix, clock.now());
      }
      (isAccurate(fix.accuracyM) ? finish : show)();
    }

    // A try does not run down while location is off, or switching it off would skip the step.
    function tick(): void {
      secondsLeft -= position.isSearching() ? 1 : 0;
      if (secondsLeft === 0) {
        failedCaptures += 1;
        secondsLeft = SECONDS_A_TRY;
        if (failedCaptures >= LIMITS.gps.captures) {
          return finish();
        }
        if (!isRetake) {
          keep();
        }
      }
      show();
      stopTicking = clock.after(SECOND_MS, tick);
    }

    let stopTicking = clock.after(SECOND_MS, tick);
    const stopFollowing = position.follow(onFix);
    show();
    return () => {
      stopTicking();
      stopFollowing();
    };
  }

  return {
    cancel,

    /** Does nothing while this draft's capture is already running. */
    begin(visitId: string): void {
      const visit = ledger.get(visitId);
      if (visit?.stage === 'draft' && running?.visitId !== visitId) {
        running?.stop();
        running = { visitId, stop: run(visit) };
      }
    },
  };
}
