import {
  haversineM,
  HOUR_MS,
  isAccurate,
  isMismatch,
  pinOf,
  pointOf,
  type Case,
  type Flag,
  type ListedFile,
  type PinPrecision,
  type Point,
  type Submission,
} from '@doorproof/domain';
import { THRESHOLDS, type Thresholds } from './thresholds';

/** Where and when a visit's fix put the executive, and where the case said to go. */
export interface Sighting
  extends
    Point,
    Pick<Case, 'reference' | 'addrLat' | 'addrLon' | 'pinPrecision'> {
  verificationId: string;
  caseId: string;
  accuracyM: number | null;
  at: string;
}

// A phone states the radius that holds about two fixes in three. Twice that holds nearly all.
const doubtM = (...accuracies: (number | null)[]) =>
  accuracies.reduce<number>((sum, accuracyM) => sum + 2 * (accuracyM ?? 0), 0);

/** How far from the door an honest pin can be, when it marks only the centre of an area. */
const PIN_DOUBT_M: Partial<Record<PinPrecision, number>> = {
  street: 500,
  locality: 3000,
  postcode: 15_000,
  city: 40_000,
};

// Two fixes a few streets apart say more about the phone than about the road.
const SHORTEST_JOURNEY_M = 1000;

function misfitOf(
  photo: ListedFile,
  visit: Submission,
  limits: Thresholds,
): Flag | null {
  const [taken, fix] = [
    pointOf(photo.lat, photo.lon),
    pointOf(visit.gpsLat, visit.gpsLon),
  ];
  const distanceM = taken && fix ? Math.round(haversineM(taken, fix)) : 0;
  const isFar =
    distanceM - doubtM(photo.accuracyM, visit.gpsAccuracyM) > limits.photoAwayM;
  const takenAt = Date.parse(photo.takenAt);
  const apartMs = Math.max(
    0,
    Date.parse(visit.startedAt) - takenAt,
    takenAt - Date.parse(visit.submittedAt ?? photo.takenAt),
  );
  return isFar || apartMs > limits.photoOutsideMs
    ? {
        code: 'photo_elsewhere',
        attachmentId: photo.id,
        distanceM: isFar ? distanceM : null,
        apartMs,
      }
    : null;
}

const durationOf = ({ startedAt, submittedAt }: Submission) =>
  submittedAt
    ? Math.max(0, Date.parse(submittedAt) - Date.parse(startedAt))
    : Infinity;

/** The flags that need no other case. Evidence that is carried over is judged by the attempt that gathered it. */
export function conductFlags(
  visit: Submission,
  earlier: readonly Submission[],
  limits = THRESHOLDS,
): Flag[] {
  const photos = visit.attachments.filter(file => file.kind === 'photo');
  const attemptsWith = ({ sha256 }: ListedFile) =>
    earlier.filter(attempt =>
      attempt.attachments.some(file => file.sha256 === sha256),
    );

  const flags = photos
    .filter(photo =>
      attemptsWith(photo).every(attempt => misfitOf(photo, attempt, limits)),
    )
    .flatMap(photo => misfitOf(photo, visit, limits) ?? []);
  const durationMs = Math.max(
    ...[visit, ...photos.flatMap(attemptsWith)].map(durationOf),
  );
  return durationMs < limits.shortestVisitMs
    ? [...flags, { code: 'short_visit', durationMs }]
    : flags;
}

/** What one visit says against another, if anything. */
export type PairRule = (
  visit: Sighting,
  other: Sighting,
  limits?: Thresholds,
) => Flag | null;

const proofOf = ({ caseId, reference, lat, lon }: Sighting) => ({
  caseId,
  reference,
  lat,
  lon,
});

export const impossibleTravel: PairRule = (
  visit,
  other,
  limits = THRESHOLDS,
) => {
  const distanceM = Math.round(haversineM(visit, other));
  const apartMs = Math.abs(Date.parse(visit.at) - Date.parse(other.at));
  const reachM = Math.max(
    SHORTEST_JOURNEY_M,
    (limits.travelKmH * 1000 * apartMs) / HOUR_MS,
  );
  return distanceM - doubtM(visit.accuracyM, other.accuracyM) > reachM
    ? { code: 'impossible_travel', distanceM, apartMs, other: proofOf(other) }
    : null;
};

const pinDoubtM = ({ pinPrecision }: Sighting) =>
  PIN_DOUBT_M[pinPrecision] ?? 0;

/** A visit made at its own address is never blamed for who else stood there. */
export const sameSpot: PairRule = (visit, other, limits = THRESHOLDS) => {
  const distanceM = Math.round(haversineM(visit, other));
  const addressesApartM = Math.round(haversineM(pinOf(visit), pinOf(other)));
  const isSuspect =
    isAccurate(visit.accuracyM) &&
    isAccurate(other.accuracyM) &&
    distanceM <= limits.spotM &&
    isMismatch(haversineM(visit, pinOf(visit)) - pinDoubtM(visit)) &&
    addressesApartM - pinDoubtM(visit) - pinDoubtM(other) >
      limits.addressesApartM;
  return isSuspect
    ? { code: 'same_spot', distanceM, addressesApartM, other: proofOf(other) }
    : null;
};
