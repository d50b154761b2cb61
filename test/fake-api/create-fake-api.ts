import type {
  ApiReply,
  ApiRequest,
  Case,
  NewCase,
  Refusal,
  RouteName,
  User,
} from '@doorproof/domain';
import { systemClock, type Clock } from '../../src/platform';
import { accountByEmail, openAccount } from './account-handlers';
import { createFakeHttp, type Wiring } from './fake-http';
import {
  createRecords,
  dayOf,
  orNotFound,
  type Account,
  type Handlers,
} from './records';
import { sampleCase, sampleVisit, type VisitChanges } from './samples';
import { HANDLERS, serve } from './serve';

const NAMES = {
  executive: 'Arjun Rao',
  supervisor: 'Sunita Menon',
  admin: 'Farah Khan',
};

/** The API in memory, for one organisation. Hand its `http` to a platform. */
export function createFakeApi({ clock = systemClock }: { clock?: Clock } = {}) {
  const records = createRecords(clock);
  const wiring: Wiring = {
    clock,
    records,
    handlers: { ...HANDLERS },
    switches: { latencyMs: 0, offline: false, refuseWith: null },
    requests: [],
  };

  function addUser({ role = 'executive', ...details }: Partial<Account> = {}) {
    return openAccount(records, {
      name: NAMES[role],
      email: `${role}${records.accounts.size}@agency.test`,
      password: 'a long enough password',
      role,
      ...details,
    });
  }
  const supervisor = addUser({ role: 'supervisor' });

  /** Calls a route as that user from elsewhere: at once, and past the switches. */
  function call<Name extends RouteName>(
    user: Pick<User, 'id'>,
    name: Name,
    request?: ApiRequest<Name> & { file?: Uint8Array },
  ) {
    const caller = orNotFound(records.accounts.get(user.id));
    const reply = serve(HANDLERS, name, { ...request, records, caller });
    return reply as ApiReply<Name>;
  }

  /** Answers a route differently, until the returned function is called. */
  function override<Name extends RouteName>(
    name: Name,
    handler: Handlers[Name],
  ) {
    wiring.handlers[name] = handler;
    return () => void (wiring.handlers[name] = HANDLERS[name]);
  }

  return {
    http: createFakeHttp(wiring),
    switches: wiring.switches,
    /** Every request that reached it, oldest first. */
    requests: wiring.requests,
    records,
    supervisor,
    addUser,
    call,
    override,

    /** Due today, unless the details say otherwise. */
    addCase: (assignee: Pick<User, 'id'>, details: Partial<NewCase> = {}) =>
      call(supervisor, 'createCase', {
        body: {
          ...sampleCase(assignee.id),
          ...details,
          dueDate: details.dueDate ?? dayOf(records, records.now()),
        },
      }),

    caseFile: ({ id }: Pick<Case, 'id'>) =>
      call(supervisor, 'getCase', { params: { id } }),

    /** Sends a whole visit as the case's assignee, which leaves the case Submitted. */
    submitVisit(visited: Case, changes?: VisitChanges) {
      const sender = { id: visited.assigneeId };
      const { body, files } = sampleVisit(visited, changes, clock.now());
      call(sender, 'sendVerification', { body });
      for (const { id, bytes } of files) {
        const form = { verificationId: body.id, id };
        call(sender, 'sendAttachment', { form, file: bytes });
      }
      return call(sender, 'sendVerification', { body }).verification;
    },

    review: (
      { id }: Pick<Case, 'id'>,
      body: ApiRequest<'reviewCase'>['body'],
    ) => call(supervisor, 'reviewCase', { params: { id }, body }),

    /** The one-time code last mailed to that address. */
    codeFor: (email: string) => accountByEmail(records, email)?.code,

    expireAccessTokens: () => records.accessTokens.clear(),

    refuseNext(name: RouteName, refusal: Refusal) {
      const restore = override(name, () => {
        restore();
        throw refusal;
      });
    },
  };
}
