import { retryDelayMs } from '@doorproof/domain';
import { owesServer, progressOf, type Visit } from '../visits/visit';

/** A deadline further off than its own backoff means that the clock was set back. */
export function waitMsOf({ retry }: Visit, now: number): number {
  const waitMs = retry ? retry.at - now : 0;
  return retry && waitMs <= retryDelayMs(retry.failures)
    ? Math.max(0, waitMs)
    : 0;
}

/** What goes without the user's help. Within a case, an earlier start or record goes first. */
export function sendable(visits: readonly Visit[]): Visit[] {
  const busyCases = new Set<string>();
  return visits.filter(visit => {
    if (!owesServer(visit) || visit.fault || busyCases.has(visit.case.id)) {
      return false;
    }
    if (visit.stage !== 'refused') {
      busyCases.add(visit.case.id);
    }
    return true;
  });
}

function bytesLeft(visit: Visit): number {
  const { sentBytes, totalBytes } = progressOf(visit);
  return totalBytes - sentBytes;
}

/** The due visit with the least left to send, so that one large document holds up nothing. */
export const nextToSend = (
  visits: readonly Visit[],
  now: number,
): Visit | undefined =>
  sendable(visits)
    .filter(visit => waitMsOf(visit, now) === 0)
    .sort((one, other) => bytesLeft(one) - bytesLeft(other))[0];
