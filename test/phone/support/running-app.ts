import { SECOND_MS } from '@doorproof/domain';
import {
  selectDraft,
  selectOutbox,
  selectShownCase,
  selectVisitOfCase,
} from '../../../src/redux';
import { runtimeOf } from '../../../src/services';
import { settle, type FakePhone } from '../../fakes';

export const ANSWERS = {
  personMet: 'Meera Nair',
  relation: 'Self',
  phoneConfirmed: true,
  yearsAtAddress: 6,
  ownership: 'owned',
  outcome: 'positive',
  remarks: 'Met the customer at the address.',
} as const;

/** The app on a fake phone, driven through the services that its screens call. */
export function appOn(phone: FakePhone) {
  const app = {
    get runtime() {
      return runtimeOf(phone.platform);
    },
    get field() {
      return app.runtime.field!;
    },
    get state() {
      return app.runtime.store.getState();
    },
    get outbox() {
      return selectOutbox(app.state);
    },
    draftOf: ({ id }) => selectDraft(app.state, id)!,
    visitOf: ({ id }) => selectVisitOfCase(app.state, id)!,
    statusOf: ({ id }) => selectShownCase(app.state, id)?.status,

    async open() {
      await app.runtime.startup.open();
      await settle();
    },

    async restart() {
      runtimeOf(phone.restart());
      await settle();
    },

    async signIn({ email, password }) {
      const result = await app.runtime.session.signIn({ email, password });
      await settle();
      return result;
    },

    async start(visited) {
      await app.field.drafts.start(visited.id);
      await settle();
      return app.draftOf(visited).id;
    },

    /** Starts the visit and does all that Submit needs. */
    async fill(visited) {
      const { drafts, capture, attachments } = app.field;
      const id = await app.start(visited);
      drafts.edit(id, ANSWERS);
      capture.begin(id);
      await phone.clock.advance(SECOND_MS);
      await attachments.takePhoto(id, phone.camera);
      await attachments.takePhoto(id, phone.camera);
      return id;
    },

    async submit(visited) {
      const id = app.draftOf(visited)?.id ?? (await app.fill(visited));
      const mishap = await app.field.drafts.submit(id);
      await settle();
      return mishap;
    },
  };
  return app;
}
