import { pointOf, type CaseFile, type Verification } from '@doorproof/domain';

/** The attempt that the case's outcome and flags come from. */
export const latestAttempt = (file: CaseFile): Verification | undefined =>
  file.verifications.find(({ id }) => id === file.case.latestVerificationId);

export const attemptBefore = (
  file: CaseFile,
  { attempt }: Verification,
): Verification | undefined =>
  attempt === null
    ? undefined
    : file.verifications.find(other => other.attempt === attempt - 1);

/** Where the visit was captured, as a map takes it. */
export function fixOf(visit: Verification) {
  const point = pointOf(visit.gpsLat, visit.gpsLon);
  return point && { ...point, accuracyM: visit.gpsAccuracyM };
}
