import { caseDetails, clientFor } from '../../server/test/support';
import { sampleJpeg, samplePdf, sha256Of } from '../fake-api';
import { createFakeClock, createFakePhone } from '../fakes';
import { appOn } from '../phone/support/running-app';
import { createNetwork } from './network';
import { CASES, EXECUTIVES, PHONES } from './schedules';

const PASSWORD = 'a simulated password';
// At Argon2's lowest cost, or checking passwords would take much of a schedule's time.
const PASSWORD_HASH =
  '$argon2id$v=19$m=8,t=1,p=1$L6Z7RTvcwWyP5CrCeGZ1Jw$Wds8K3fQhMTeAZk8WcFe+ufsZZFCIZCc4zmihKlAAfs';

const STARTS_AT = Date.parse('2031-02-10T04:00:00Z');

async function inTurn<Made>(
  count: number,
  make: (index: number) => Promise<Made>,
) {
  const made: Made[] = [];
  while (made.length < count) {
    made.push(await make(made.length));
  }
  return made;
}

/** A new agency with its cases, and phones signed in. One executive has two phones. */
export async function createWorld(servers) {
  const clock = createFakeClock(STARTS_AT);
  Object.assign(servers.current, { clock, media: new Map() });
  const agency = await servers.live.addAgency();
  const executives = await inTurn(EXECUTIVES, async () => ({
    ...(await agency.addUser('executive', { passwordHash: PASSWORD_HASH })),
    password: PASSWORD,
  }));

  const world = {
    servers,
    server: servers.live,
    orgId: agency.organisation.id,
    clock,
    executives,
    network: createNetwork(clock, () => world.server.url),
    caseIds: [],
    handsets: [],
    backup: null,
    /** Every photo and document as it left the camera or the picker, by its hash. */
    originals: new Map(),
    /** Every record that a phone has shown as submitted, by its id. */
    promised: new Map(),
    visitsMade: 0,

    asSupervisor: (name, request) =>
      clientFor(world.server.url, agency.supervisor.token).call(name, request),
  };

  const { cases } = await world.asSupervisor('createCases', {
    body: {
      cases: Array.from({ length: CASES }, (_, index) =>
        caseDetails(executives[index % EXECUTIVES]),
      ),
    },
  });
  world.caseIds = cases.map(({ id }) => id);

  function remembered(bytes: Buffer) {
    world.originals.set(sha256Of(bytes), bytes);
    return bytes;
  }

  world.handsets = await inTurn(PHONES, async index => {
    const link = world.network.addLink();
    const phone = createFakePhone({ clock, http: link.http });
    phone.camera.shoot = () => remembered(sampleJpeg());
    phone.picks.file = () => remembered(samplePdf(30_000));
    const app = appOn(phone);
    await app.open();
    void app.signIn(executives[index % EXECUTIVES]);
    await link.carryAll();
    return { link, phone, app };
  });
  return world;
}
