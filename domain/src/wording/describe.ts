import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS, SECOND_MS } from '../limits';
import type { Answers } from '../model/answers';
import type { Flag } from '../model/flag';
import { isApproximate } from '../model/place';
import { LABELS } from './labels';
import { english, type Translate } from './translate';

export function describeDistance(
  metres: number,
  t: Translate = english,
): string {
  const rounded = Math.round(metres);
  return rounded < 1000
    ? t('unit.metres', { value: rounded })
    : t('unit.kilometres', { value: Math.round(metres / 100) / 10 });
}

const TIME_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

/** In the largest unit that fits twice. */
export function describeDuration(ms: number, t: Translate = english): string {
  const length = Math.abs(ms);
  const [unit, size] =
    TIME_UNITS.find(([, unitMs]) => length >= 2 * unitMs) ??
    (['seconds', SECOND_MS] as const);
  return t(`unit.${unit}`, { value: Math.round(length / size) });
}

const isUsualRelation = (
  relation: string | null,
): relation is keyof typeof LABELS.relation =>
  relation !== null && Object.hasOwn(LABELS.relation, relation);

/** The answers that read well as they stand. A choice among codes is not one, and needs its words below. */
type PlainField = {
  [Field in keyof Answers]: Answers[Field] extends number | boolean | null
    ? Field
    : string extends Answers[Field]
      ? Field
      : never;
}[keyof Answers];

/** One answer in the reader's words, or null when it was left blank. */
export function describeAnswer(
  answers: Answers,
  field: keyof Answers,
  t: Translate = english,
): string | null {
  if (field === 'relation' && isUsualRelation(answers.relation)) {
    return t(`relation.${answers.relation}`);
  }
  switch (field) {
    case 'ownership':
      return answers.ownership && t(`ownership.${answers.ownership}`);
    case 'outcome':
      return answers.outcome && t(`outcome.${answers.outcome}`);
    case 'reasonCode':
      return answers.reasonCode && t(`reason.${answers.reasonCode}`);
    default: {
      const value = answers[field satisfies PlainField];
      return typeof value === 'boolean'
        ? t(value ? 'choice.yes' : 'choice.no')
        : String(value ?? '').trim() || null;
    }
  }
}

/** Why the flag was raised, in one sentence with the numbers. */
export function describeFlag(flag: Flag, t: Translate = english): string {
  const metres = (value: number) => describeDistance(value, t);
  const time = (value: number) => describeDuration(value, t);
  switch (flag.code) {
    case 'location_mismatch':
      return t(
        isApproximate(flag.pinPrecision)
          ? 'flagReason.location_mismatch_approximate'
          : 'flagReason.location_mismatch',
        { distance: metres(flag.distanceM) },
      );
    case 'low_accuracy':
      return flag.accuracyM === null
        ? t('flagReason.no_fix')
        : t('flagReason.low_accuracy', {
            accuracy: metres(flag.accuracyM),
            limit: metres(LIMITS.gps.accuracyM),
          });
    case 'clock_mismatch':
      return t(`flagReason.clock_${flag.against}`, {
        offset: time(flag.offsetMs),
      });
    case 'photo_elsewhere':
      return flag.distanceM === null
        ? t('flagReason.photo_untimely', { apart: time(flag.apartMs) })
        : t('flagReason.photo_far', { distance: metres(flag.distanceM) });
    case 'impossible_travel':
      return t('flagReason.impossible_travel', {
        distance: metres(flag.distanceM),
        apart: time(flag.apartMs),
      });
    case 'same_spot':
      return t('flagReason.same_spot', {
        distance: metres(flag.distanceM),
        addressesApart: metres(flag.addressesApartM),
      });
    case 'short_visit':
      return t('flagReason.short_visit', { duration: time(flag.durationMs) });
    default:
      return t(`flagReason.${flag.code}`);
  }
}
