import { LIMITS, MB } from '../limits';
import {
  REASONS_BY_OUTCOME,
  type Answers,
  type ContactField,
  type ReasonCode,
} from '../model/answers';
import type { ListedFile } from '../model/attachment';
import type { CaseSeen, VisitType } from '../model/case';
import { textLength } from '../model/fields';
import { pinOf, pointOf } from '../model/place';
import type { Capture } from '../model/verification';
import { distanceFromPinM, isAccurate, isMismatch } from './distance';
import type { Problem } from './problems';

export const VISIT_STEPS = [
  'contact',
  'location',
  'photos',
  'documents',
  'outcome',
  'review',
] as const;
export type VisitStep = (typeof VISIT_STEPS)[number];

export interface VisitProblem extends Problem {
  step: VisitStep;
}

type FileFacts = Pick<ListedFile, 'kind' | 'docType' | 'mime' | 'sizeBytes'>;
type Site = Pick<CaseSeen, 'visitType' | 'addrLat' | 'addrLon'>;

/** The part of a draft, or of a submission, that the rules read. */
export interface VisitContent extends Answers, Capture {
  attachments: readonly FileFacts[];
}

const ASKED_EVERYWHERE: readonly ContactField[] = [
  'personMet',
  'relation',
  'phoneConfirmed',
  'yearsAtAddress',
  'ownership',
];

/** Required for Positive only, because otherwise nobody may have been met. */
const REQUIRED_CONTACT: Record<VisitType, readonly ContactField[]> = {
  residence: ASKED_EVERYWHERE,
  office: [...ASKED_EVERYWHERE, 'businessName', 'businessNature'],
};

function* contactProblems(visit: VisitContent, site: Site): Iterable<Problem> {
  const required =
    visit.outcome === 'positive' ? REQUIRED_CONTACT[site.visitType] : [];
  for (const field of required) {
    if (String(visit[field] ?? '').trim() === '') {
      yield { field, code: 'required' };
    }
  }
  const years = visit.yearsAtAddress ?? 0;
  const max = LIMITS.yearsAtAddress;
  if (!(years >= 0 && years <= max)) {
    yield { field: 'yearsAtAddress', code: 'years_range', values: { max } };
  }
}

/** An accurate fix settles the Location step, and so do three failed captures. */
export const isLocationSettled = (capture: Capture): boolean =>
  capture.failedCaptures >= LIMITS.gps.captures ||
  (pointOf(capture.gpsLat, capture.gpsLon) !== null &&
    capture.capturedAt !== null &&
    isAccurate(capture.gpsAccuracyM));

function* locationProblems(visit: VisitContent): Iterable<Problem> {
  if (isLocationSettled(visit)) {
    return;
  }
  const max = LIMITS.gps.accuracyM;
  yield (visit.gpsAccuracyM ?? 0) > max
    ? { field: 'gpsAccuracyM', code: 'location_inaccurate', values: { max } }
    : { field: 'gpsLat', code: 'location_missing' };
}

function* fileProblems(
  files: readonly FileFacts[],
  kind: FileFacts['kind'],
): Iterable<Problem> {
  const field = 'attachments';
  const { max, bytes } = LIMITS[kind];
  if (files.length > max) {
    yield { field, code: `too_many_${kind}s`, values: { max } };
  }
  if (files.some(file => file.sizeBytes > bytes)) {
    yield { field, code: `${kind}_too_large`, values: { max: bytes / MB } };
  }
}

function* photoProblems(visit: VisitContent): Iterable<Problem> {
  const photos = visit.attachments.filter(file => file.kind === 'photo');
  const { min } = LIMITS.photo;
  if (photos.length < min) {
    yield { field: 'attachments', code: 'too_few_photos', values: { min } };
  }
  if (photos.some(photo => photo.mime !== 'image/jpeg')) {
    yield { field: 'attachments', code: 'photo_not_jpeg' };
  }
  yield* fileProblems(photos, 'photo');
}

function* documentProblems(visit: VisitContent): Iterable<Problem> {
  const documents = visit.attachments.filter(file => file.kind === 'document');
  if (documents.some(document => document.docType === null)) {
    yield { field: 'attachments', code: 'document_type_missing' };
  }
  yield* fileProblems(documents, 'document');
}

export const shortestRemarks = (distanceM: number | null): number =>
  isMismatch(distanceM) ? LIMITS.remarks.minOnMismatch : LIMITS.remarks.min;

function* remarksProblems(visit: VisitContent, site: Site): Iterable<Problem> {
  const distanceM = distanceFromPinM(visit, pinOf(site));
  const length = textLength(visit.remarks);
  const min = shortestRemarks(distanceM);
  const { max } = LIMITS.remarks;
  if (length < min) {
    const code = isMismatch(distanceM) ? 'mismatch_unexplained' : 'too_short';
    yield { field: 'remarks', code, values: { min } };
  } else if (length > max) {
    yield { field: 'remarks', code: 'too_long', values: { max } };
  }
}

function* outcomeProblems(visit: VisitContent, site: Site): Iterable<Problem> {
  const { outcome, reasonCode } = visit;
  if (outcome === null) {
    yield { field: 'outcome', code: 'outcome_missing' };
  } else if (reasonCode !== null) {
    const reasons: readonly ReasonCode[] = REASONS_BY_OUTCOME[outcome];
    if (!reasons.includes(reasonCode)) {
      yield { field: 'reasonCode', code: 'reason_unfit' };
    }
  } else if (outcome !== 'positive') {
    yield { field: 'reasonCode', code: 'reason_missing' };
  }
  yield* remarksProblems(visit, site);
}

const RULES: Record<
  VisitStep,
  (visit: VisitContent, site: Site) => Iterable<Problem>
> = {
  contact: contactProblems,
  location: locationProblems,
  photos: photoProblems,
  documents: documentProblems,
  outcome: outcomeProblems,
  review: () => [],
};

/** All that stands between a visit and Submit, in the wizard's order. */
export const validateVisit = (
  visit: VisitContent,
  site: Site,
): VisitProblem[] =>
  VISIT_STEPS.flatMap(step =>
    Array.from(RULES[step](visit, site), problem => ({ ...problem, step })),
  );
