import { randomInt } from 'node:crypto';
import { Refusal } from '@doorproof/domain';
import type { RequestHandler } from 'express';

/** Turns requests away, before any work is done for them, while `most` are under way. */
export function limitRequests(most: number): RequestHandler {
  let underWay = 0;
  return (_request, response, next) => {
    if (underWay >= most) {
      // Spread out, so that those turned away together don't come back together.
      throw new Refusal('unavailable', { retryAfterS: randomInt(5, 30) });
    }
    underWay++;
    response.once('close', () => underWay--);
    next();
  };
}
