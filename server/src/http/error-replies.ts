import { Refusal } from '@doorproof/domain';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { codeOf, isDatabaseOutage, traceOf } from '../db/failures';
import { DamagedObjectError } from '../services/media/encrypted-objects';
import { MediaStoreError } from '../services/media/media-store';
import { sendJson } from './replies';

const OUTAGE_RETRY_S = 5;

export const replyNotFound: RequestHandler = () => {
  throw new Refusal('not_found');
};

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DamagedObjectError) {
    return new Refusal('evidence_damaged');
  }
  // Express marks what is the request's own fault, such as a broken escape or an impossible range.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    return new Refusal('bad_request');
  }
  return error instanceof MediaStoreError || isDatabaseOutage(error)
    ? new Refusal('unavailable', { retryAfterS: OUTAGE_RETRY_S })
    : new Refusal('internal');
}

export const replyWithError =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, { method, path }, response, _next) => {
    const refusal = refusalFor(error);
    const code = codeOf(error);
    const readerLeft = code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (refusal !== error && refusal.code !== 'bad_request' && !readerLeft) {
      const stack = traceOf(error);
      logger.error({ method, path, code, stack }, 'A request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (refusal.details.retryAfterS) {
      response.setHeader('Retry-After', refusal.details.retryAfterS);
    }
    sendJson(response, refusal.status, refusal.body);
  };
