import * as z from 'zod';
import { LIMITS } from '../limits';
import { caseSchema } from '../model/case';
import { count, id, numberAsText } from '../model/fields';
import {
  submissionSchema,
  VERIFICATION_STATES,
  verificationSchema,
} from '../model/verification';
import type { Route } from './route';

export const VERIFICATION_ROUTES = {
  sendVerification: {
    method: 'post',
    path: '/verifications',
    summary: 'Send the record of a visit. Safe to repeat',
    access: 'user',
    body: submissionSchema,
    reply: z.object({
      verification: verificationSchema,
      case: z
        .union([caseSchema, z.null()])
        .describe('Null once the case has gone to someone else'),
    }),
  },
  sendAttachment: {
    method: 'post',
    path: '/attachments',
    summary: 'Send a listed file, or the next piece of it. Safe to repeat',
    access: 'user',
    form: z.object({
      verificationId: id,
      id,
      offset: numberAsText(count).default(0),
    }),
    maxBytes: LIMITS.document.bytes,
    reply: z.object({
      receivedBytes: count,
      remoteHandle: z.string().nullable(),
      verificationState: z.enum(VERIFICATION_STATES),
    }),
  },
  getAttachment: {
    method: 'get',
    path: '/attachments/:remoteHandle',
    summary: 'Read a photo or a document, or its thumbnail',
    access: 'user',
    params: z.object({ remoteHandle: id }),
    query: z.object({ size: z.literal('thumb').optional() }),
    produces: 'application/octet-stream',
  },
} as const satisfies Record<string, Route>;
