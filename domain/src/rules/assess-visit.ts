import { LIMITS } from '../limits';
import { caseSeenSchema, type Case, type CaseSeen } from '../model/case';
import type { Flag } from '../model/flag';
import { pinOf } from '../model/place';
import type { Capture, Submission, Verification } from '../model/verification';
import { distanceFromPinM, isAccurate, isMismatch } from './distance';

type Assessment = Pick<
  Verification,
  'distanceM' | 'locationMismatch' | 'flags'
>;

const SEEN_FIELDS = caseSeenSchema.keyof().options;

function clockFlags(capture: Capture, serverOffsetMs: number): Flag[] {
  const { capturedAt, gpsFixAt } = capture;
  const gpsOffsetMs =
    capturedAt && gpsFixAt ? Date.parse(capturedAt) - Date.parse(gpsFixAt) : 0;
  const offsets = [
    { against: 'gps', offsetMs: gpsOffsetMs },
    { against: 'server', offsetMs: serverOffsetMs },
  ] as const;
  const wrong = offsets.find(
    ({ offsetMs }) => Math.abs(offsetMs) > LIMITS.clockOffsetMs,
  );
  return wrong ? [{ code: 'clock_mismatch', ...wrong }] : [];
}

/**
 * The distance, and the flags that follow from the capture and the device.
 * `serverOffsetMs` is the phone's clock less the server's.
 */
export function assessVisit(
  visit: Capture & Pick<Submission, 'deviceRooted' | 'caseSeen'>,
  current: CaseSeen & Pick<Case, 'pinPrecision'>,
  serverOffsetMs = 0,
): Assessment {
  const distanceM = distanceFromPinM(visit, pinOf(current));
  const locationMismatch = isMismatch(distanceM);
  const seen = visit.caseSeen ?? current;
  const changed = SEEN_FIELDS.filter(field => seen[field] !== current[field]);
  const flags: Flag[] = [];

  if (distanceM !== null && locationMismatch) {
    const { pinPrecision } = current;
    flags.push({ code: 'location_mismatch', distanceM, pinPrecision });
  }
  const accuracyM = distanceM === null ? null : visit.gpsAccuracyM;
  if (!isAccurate(accuracyM)) {
    flags.push({ code: 'low_accuracy', accuracyM });
  }
  flags.push(...clockFlags(visit, serverOffsetMs));
  if (visit.deviceRooted) {
    flags.push({ code: 'rooted_device' });
  }
  if (changed.length > 0) {
    flags.push({ code: 'case_changed', fields: changed });
  }
  if (visit.gpsMocked) {
    flags.push({ code: 'mock_location' });
  }
  return { distanceM, locationMismatch, flags };
}

/**
 * A visit as its sender may see it once the case is another's. A refused one was measured against
 * a pin that may have moved since they held it, and three distances would give that pin away.
 */
export const forFormerHolder = (visit: Verification): Verification =>
  visit.state === 'refused'
    ? {
        ...visit,
        distanceM: null,
        locationMismatch: false,
        flags: visit.flags.filter(({ code }) => code !== 'location_mismatch'),
      }
    : visit;
