import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  accuracyM,
  count,
  id,
  instant,
  latitude,
  longitude,
  optionalChoice,
  optionalText,
  orNull,
} from './fields';

export const DOC_TYPES = [
  'id_proof',
  'address_proof',
  'business_proof',
  'other',
] as const;
export type DocType = (typeof DOC_TYPES)[number];

export const MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'application/pdf',
] as const;
export type MimeType = (typeof MIME_TYPES)[number];

/** A file as the record lists it, before its bytes arrive. */
export const listedFileSchema = z.object({
  id,
  kind: z.enum(['photo', 'document']),
  docType: optionalChoice(DOC_TYPES),
  caption: optionalText(LIMITS.text.caption),
  mime: z.enum(MIME_TYPES),
  sizeBytes: z.int().min(1).max(LIMITS.document.bytes),
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  lat: orNull(latitude),
  lon: orNull(longitude),
  accuracyM: orNull(accuracyM),
  takenAt: instant,
});
export type ListedFile = z.infer<typeof listedFileSchema>;

export const attachmentSchema = listedFileSchema
  .extend({
    verificationId: id,
    receivedBytes: count,
    remoteHandle: z.string().nullable(),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof attachmentSchema>;
