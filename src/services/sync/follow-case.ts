import { isOpen, type Case } from '@doorproof/domain';
import { isStranded, withRecord, type Visit } from '../visits/visit';
import { queued, retried } from '../visits/visit-stages';

// Not the reference: a restored server gives the same numbers out again, to other customers.
const requestOf = ({ customerName, customerPhone, visitType, client }: Case) =>
  [customerName, customerPhone.replace(/\D/g, ''), visitType, client]
    .join('\n')
    .toLowerCase();

const replaces = (lost: Case) => (listed: Case) =>
  isOpen(listed.status) &&
  listed.createdAt > lost.createdAt &&
  requestOf(listed) === requestOf(lost);

/**
 * What a fresh list means for a visit. A draft whose case has gone is sent as it stands, for the
 * supervisor to see. A stranded visit goes again once its case is back, or has been made anew.
 */
export function followCase(visit: Visit, list: Record<string, Case>): Visit {
  const listed = list[visit.case.id];
  if (visit.stage === 'draft' && !listed) {
    return queued(visit, { incomplete: true });
  }
  if (!isStranded(visit)) {
    return visit;
  }
  const found = listed ?? Object.values(list).find(replaces(visit.case));
  return found && found.updatedAt !== visit.case.updatedAt
    ? { ...retried(withRecord(visit, { caseId: found.id })), case: found }
    : visit;
}
