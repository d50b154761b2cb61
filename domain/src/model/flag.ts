import * as z from 'zod';
import { id, latitude, longitude } from './fields';
import { PIN_PRECISIONS } from './place';

const flag = <Code extends string, Shape extends z.ZodRawShape>(
  code: Code,
  shape: Shape,
) => z.object({ code: z.literal(code), ...shape });

// All that a flag knows of another case sits under `other`, so that one step removes it.
const otherCase = z.object({ caseId: id, reference: z.string() });
const otherVisit = otherCase.extend({ lat: latitude, lon: longitude });

export const flagSchema = z
  .discriminatedUnion('code', [
    flag('location_mismatch', {
      distanceM: z.number(),
      pinPrecision: z.enum(PIN_PRECISIONS),
    }),
    flag('low_accuracy', { accuracyM: z.number().nullable() }),
    flag('clock_mismatch', {
      offsetMs: z.number(),
      against: z.enum(['gps', 'server']),
    }),
    flag('rooted_device', {}),
    flag('case_changed', { fields: z.array(z.string()) }),
    flag('mock_location', {}),
    flag('reused_photo', {
      attachmentId: id,
      other: otherCase.extend({ remoteHandle: z.string() }).optional(),
    }),
    flag('photo_elsewhere', {
      attachmentId: id,
      distanceM: z.number().nullable(),
      apartMs: z.number(),
    }),
    flag('impossible_travel', {
      distanceM: z.number(),
      apartMs: z.number(),
      other: otherVisit.optional(),
    }),
    flag('same_spot', {
      distanceM: z.number(),
      addressesApartM: z.number(),
      other: otherVisit.optional(),
    }),
    flag('short_visit', { durationMs: z.number() }),
  ])
  .meta({ id: 'Flag' });
export type Flag = z.infer<typeof flagSchema>;
export type FlagCode = Flag['code'];

export const FLAG_CODES: readonly FlagCode[] = flagSchema.options.map(
  option => option.shape.code.value,
);

const EXECUTIVE_FLAGS: readonly FlagCode[] = [
  'location_mismatch',
  'low_accuracy',
  'clock_mismatch',
  'rooted_device',
];

export const isShownToExecutives = (code: FlagCode): boolean =>
  EXECUTIVE_FLAGS.includes(code);

const BACKGROUND_FLAGS: readonly FlagCode[] = [
  'reused_photo',
  'photo_elsewhere',
  'impossible_travel',
  'same_spot',
  'short_visit',
];

/** These come from the checks that run after a visit is accepted. */
export const isFoundLater = (code: FlagCode): boolean =>
  BACKGROUND_FLAGS.includes(code);

/** The flag as it may leave the agency. */
export const withoutOtherCase = (found: Flag): Flag =>
  'other' in found ? { ...found, other: undefined } : found;
