import {
  isOpen,
  isShownToExecutives,
  LISTED_STATUSES,
  Refusal,
  supervises,
  type Case,
  type FlagCode,
  type ParsedRequest,
  type User,
  type Verification,
} from '@doorproof/domain';
import {
  dayOf,
  isWithin,
  mentions,
  orNotFound,
  pageOf,
  visitsOf,
  type Handlers,
  type Records,
} from './records';

export const maySee = (caller: User, found: Case) =>
  supervises(caller.role) || found.assigneeId === caller.id;

const isListedFor = (caller: User, found: Case) =>
  supervises(caller.role) ||
  (maySee(caller, found) && LISTED_STATUSES.includes(found.status));

const maySeeFlag = (caller: User, code: FlagCode) =>
  supervises(caller.role) || isShownToExecutives(code);

export const maySeeVisit = (caller: User, visit: Verification) =>
  supervises(caller.role) || visit.executiveId === caller.id;

export const caseFor = (caller: User, found: Case): Case => ({
  ...found,
  flagCodes: found.flagCodes.filter(code => maySeeFlag(caller, code)),
});

export const visitFor = (caller: User, visit: Verification): Verification => ({
  ...visit,
  flags: visit.flags.filter(flag => maySeeFlag(caller, flag.code)),
});

function stampIn(cursor: string, { changes }: Records) {
  const [epoch, stamp] = cursor.split('.').map(Number);
  if (epoch !== changes.epoch || !(stamp <= changes.counter)) {
    throw new Refusal('bad_cursor');
  }
  return stamp;
}

function fits(
  records: Records,
  found: Case,
  query: ParsedRequest<'searchCases'>['query'],
) {
  const { customerName, reference, clientReference } = found;
  return (
    mentions([customerName, reference, clientReference], query.q) &&
    (query.status?.includes(found.status) ?? true) &&
    (['assigneeId', 'client', 'outcome'] as const).every(
      field => !query[field] || query[field] === found[field],
    ) &&
    (!query.flag ||
      found.flagCodes.some(code => [code, 'any'].includes(query.flag))) &&
    isWithin(dayOf(records, found.statusChangedAt), query.from, query.to) &&
    isWithin(found.dueDate, query.dueFrom, query.dueTo)
  );
}

function loadOf(cases: Case[], today: string) {
  const open = cases.filter(found => isOpen(found.status));
  return {
    open: open.length,
    overdue: open.filter(found => found.dueDate < today).length,
    dueToday: open.filter(found => found.dueDate === today).length,
  };
}

export const caseReadingHandlers: Handlers = {
  pullCases({ records, caller, query }) {
    const since = query.since ? stampIn(query.since, records) : 0;
    const changed = [...records.cases.values()].filter(
      found => found.stamp > since,
    );
    caller.lastSyncAt = records.now();
    caller.unsentVisits = query.unsent ?? 0;
    return {
      cases: changed
        .filter(found => isListedFor(caller, found))
        .map(found => caseFor(caller, found)),
      removedIds: changed
        .filter(found => query.since && found.holderIds.has(caller.id))
        .filter(found => !isListedFor(caller, found))
        .map(found => found.id),
      cursor: `${records.changes.epoch}.${records.changes.counter}`,
      more: false,
    };
  },

  searchCases({ records, caller, query }) {
    const found = [...records.cases.values()]
      .filter(one => maySee(caller, one) && fits(records, one, query))
      .sort((a, b) => a[query.sort].localeCompare(b[query.sort]))
      .map(one => caseFor(caller, one));
    const [cases, page] = pageOf(
      query.order === 'asc' ? found : found.reverse(),
      query,
    );
    return { cases, ...page };
  },

  getCase({ records, caller, params }) {
    const known = records.cases.get(params.id);
    const found = orNotFound(known && maySee(caller, known) && known);
    return {
      case: caseFor(caller, found),
      verifications: visitsOf(records, found.id)
        .filter(visit => maySeeVisit(caller, visit))
        .map(visit => visitFor(caller, visit)),
      events: records.events.filter(event => event.caseId === found.id),
    };
  },

  listClients({ records }) {
    const named = [...records.cases.values()].flatMap(one => one.client ?? []);
    return { clients: [...new Set(named)].sort(), cursor: null, more: false };
  },

  getToday({ records }) {
    const date = dayOf(records, records.now());
    const cases = [...records.cases.values()];
    return {
      date,
      ...loadOf(cases, date),
      waitingForReview: cases.filter(one => one.status === 'submitted').length,
      executives: [...records.accounts.values()]
        .filter(user => user.active && user.role === 'executive')
        .map(user => ({
          ...user,
          ...loadOf(
            cases.filter(one => one.assigneeId === user.id),
            date,
          ),
        })),
    };
  },
};
