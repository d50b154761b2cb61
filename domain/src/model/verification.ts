import * as z from 'zod';
import { LIMITS } from '../limits';
import { answersSchema } from './answers';
import { attachmentSchema, listedFileSchema } from './attachment';
import { caseSeenSchema } from './case';
import {
  accuracyM,
  count,
  failsAs,
  id,
  instant,
  latitude,
  longitude,
  orNull,
  requiredText,
} from './fields';
import { flagSchema } from './flag';

/** What the Location step found. The fix is null when every capture failed. */
export const captureSchema = z.object({
  gpsLat: orNull(latitude),
  gpsLon: orNull(longitude),
  gpsAccuracyM: orNull(accuracyM.positive()),
  capturedAt: orNull(instant),
  gpsFixAt: orNull(instant),
  failedCaptures: count.max(10_000).default(0),
  gpsMocked: z.boolean().default(false),
});
export type Capture = z.infer<typeof captureSchema>;

export const BLANK_CAPTURE: Capture = captureSchema.parse({});

const recordSchema = z.object({
  id,
  caseId: id,
  ...answersSchema.shape,
  ...captureSchema.shape,
  startedAt: instant,
  submittedAt: orNull(instant),
  deviceId: requiredText(LIMITS.text.name),
  deviceRooted: z.boolean().default(false),
  submittedOffline: z.boolean().default(false),
  incomplete: z.boolean().default(false),
  caseSeen: orNull(caseSeenSchema),
});

/** A visit as the phone sends it. */
export const submissionSchema = recordSchema.extend({
  attachments: z
    .array(listedFileSchema)
    .max(LIMITS.photo.max + LIMITS.document.max)
    .refine(
      files => new Set(files.map(file => file.id)).size === files.length,
      failsAs('repeated'),
    )
    .default([]),
});
export type Submission = z.infer<typeof submissionSchema>;

export const VERIFICATION_STATES = [
  'receiving',
  'accepted',
  'refused',
  'superseded',
] as const;
export type VerificationState = (typeof VERIFICATION_STATES)[number];

export const verificationSchema = recordSchema
  .extend({
    executiveId: id,
    executiveName: z.string(),
    state: z.enum(VERIFICATION_STATES),
    /** Accepted attempts count from 1. */
    attempt: count.nullable(),
    distanceM: z.number().nullable(),
    locationMismatch: z.boolean(),
    geocodedAddress: z.string().nullable(),
    flags: z.array(flagSchema),
    /** True until the server has compared the visit with the organisation's others. */
    checksPending: z.boolean(),
    receivedAt: instant,
    attachments: z.array(attachmentSchema),
  })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;
