import { pinOf, type Point } from '@doorproof/domain';
import { mountApp } from '../../desk/mount-app';
import { FIELD_SCREENS } from '../../src/navigation/field-screens';
import { selectShownCases, selectUser } from '../../src/redux';
import { runtimeOf } from '../../src/services';
import { TEST_PASSWORD } from '../logins';
import { listen } from './intercom';
import { pretendPhone } from './stand-ins';

let lastWorkedAt: Point | undefined;

/** The pretend phone stands at the draft that was touched last, or else at the first case. */
function addressBeingVisited(): Point {
  const [first] = selectShownCases(store.getState());
  return lastWorkedAt ?? (first ? pinOf(first) : { lat: 0, lon: 0 });
}

const platform = pretendPhone(addressBeingVisited);
const { store, session, startup } = runtimeOf(platform);

let known = store.getState().visits.byId;
store.subscribe(() => {
  const visits = store.getState().visits.byId;
  const touched = Object.values(visits).find(
    visit => visit.stage === 'draft' && visit !== known[visit.id],
  );
  lastWorkedAt = touched ? pinOf(touched.case) : lastWorkedAt;
  known = visits;
});

async function switchTo(email: string): Promise<void> {
  await startup.open();
  if (selectUser(store.getState())) {
    await session.signOut();
  }
  await session.signIn({ email, password: TEST_PASSWORD });
}

listen(call => call.kind === 'sign_in' && void switchTo(call.email));
mountApp({ platform, fieldScreens: FIELD_SCREENS });
