import * as z from 'zod';
import { LIMITS } from '../limits';
import { optionalChoice, optionalText, orNull, text } from './fields';

export const OWNERSHIPS = ['owned', 'rented', 'family', 'other'] as const;

export const OUTCOMES = ['positive', 'negative', 'untraceable'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const REASONS_BY_OUTCOME = {
  positive: [],
  negative: [
    'no_such_person',
    'shifted',
    'not_at_address',
    'left_job',
    'business_closed',
    'no_business_activity',
    'details_mismatch',
    'neighbours_deny',
    'suspect_document',
    'refused',
    'other',
  ],
  untraceable: [
    'address_incomplete',
    'address_not_found',
    'wrong_locality',
    'demolished',
    'door_locked',
    'entry_restricted',
    'other',
  ],
} as const satisfies Record<Outcome, readonly string[]>;
export type ReasonCode = (typeof REASONS_BY_OUTCOME)[Outcome][number];

/**
 * The Contact step, in the order that Review, the PDF and the exports list it.
 * A new field must default to null, which leaves the hashes of older visits true.
 */
export const contactSchema = z.object({
  personMet: optionalText(LIMITS.text.name),
  relation: optionalText(LIMITS.text.name),
  phoneConfirmed: orNull(z.boolean()),
  yearsAtAddress: orNull(z.number()),
  ownership: optionalChoice(OWNERSHIPS),
  businessName: optionalText(LIMITS.text.name),
  businessNature: optionalText(LIMITS.text.name),
  designation: optionalText(LIMITS.text.name),
  neighbourName: optionalText(LIMITS.text.name),
  neighbourConfirmed: orNull(z.boolean()),
});
export type Contact = z.infer<typeof contactSchema>;
export type ContactField = keyof Contact;
export const CONTACT_FIELDS = contactSchema.keyof().options;

// An unfinished draft is stored as it stands, so the shape allows more than the rules do.
const STORABLE_REMARKS = 10 * LIMITS.remarks.max;

/** The shape of what the executive enters. `validateVisit` holds the rules. */
export const answersSchema = contactSchema.extend({
  outcome: optionalChoice(OUTCOMES),
  reasonCode: optionalChoice([
    ...REASONS_BY_OUTCOME.negative,
    ...REASONS_BY_OUTCOME.untraceable,
  ]),
  remarks: text(STORABLE_REMARKS).default(''),
});
export type Answers = z.infer<typeof answersSchema>;

export const BLANK_ANSWERS: Answers = answersSchema.parse({});
