import { tz } from '@date-fns/tz';
import {
  DAY_MS,
  HOUR_MS,
  isOpen,
  MINUTE_MS,
  type NewCase,
} from '@doorproof/domain';
import { format } from 'date-fns/format';
import type { Caller, Container } from '../../server/src/container';
import { hashPassword } from '../../server/src/services/accounts/password-hashes';
import { createCase } from '../../server/src/services/cases/create-cases';
import { updateCase } from '../../server/src/services/cases/manage-cases';
import { reviewCase } from '../../server/src/services/cases/review-case';
import { startCase } from '../../server/src/services/cases/start-case';
import { LOGINS, TEST_PASSWORD, type TestLogin } from '../logins';
import { sampleAddresses, type SampleAddress, type Town } from '../town';
import { STORIES, type Story } from './stories';
import { makeVisit } from './visits';

const TIME_ZONE = 'Asia/Kolkata';
const CLIENTS = [
  'Kaveri Bank',
  'Trident Finance',
  'Kaveri Bank',
  'Ashoka Housing Loans',
];
const EXECUTIVES = [LOGINS.executive, LOGINS.colleague, LOGINS.senior];
const DAYS_TO_DUE = [0, 1, 0, -2, 2, 0, 1, -1];

async function hireStaff({
  db,
}: Container): Promise<(login: TestLogin) => Caller> {
  const { id: orgId } = await db
    .insertInto('organisations')
    .values({ name: 'Sahyadri Field Services', timeZone: TIME_ZONE })
    .returning('id')
    .executeTakeFirstOrThrow();
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const users = await db
    .insertInto('users')
    .values(
      Object.values(LOGINS).map(({ name, email, role }) => ({
        orgId,
        name,
        email,
        role,
        passwordHash,
      })),
    )
    .returning(['id', 'orgId', 'name', 'email', 'role'])
    .execute();
  return ({ email }) => ({
    ...users.find(user => user.email === email)!,
    timeZone: TIME_ZONE,
  });
}

/** Four visits a day, in India's working hours, going back from yesterday. */
function visitTime(number: number): number {
  const midnightUtc = Math.floor(Date.now() / DAY_MS) * DAY_MS;
  return (
    midnightUtc -
    (1 + Math.floor(number / 4)) * DAY_MS +
    (10 - 1.7 * (number % 4)) * HOUR_MS
  );
}

function detailsOf(
  story: Story,
  number: number,
  place: SampleAddress,
): Omit<NewCase, 'assigneeId'> {
  const dueFrom = isOpen(story.status)
    ? Date.now()
    : visitTime(number) + DAY_MS;
  const dueAt = dueFrom + DAYS_TO_DUE[number % DAYS_TO_DUE.length]! * DAY_MS;
  return {
    customerName: story.customerName,
    // No Indian mobile number starts with 5, so Call rings nobody.
    customerPhone: `+91 55501 ${10_000 + number * 1373}`,
    visitType: story.visitType ?? 'residence',
    address: place.address,
    addrLat: place.lat,
    addrLon: place.lon,
    pinPrecision: 'building',
    dueDate: format(dueAt, 'yyyy-MM-dd', { in: tz(TIME_ZONE) }),
    client: CLIENTS[number % CLIENTS.length],
    clientReference: `00${48_210 + number * 17}`,
    instructions: story.instructions,
  };
}

/** A made-up agency, whose cases go through the server's own services at the times they happened. */
export async function seedAgency(
  container: Container,
  town: Town,
): Promise<void> {
  const staff = await hireStaff(container);
  const places = {
    residence: sampleAddresses(town, STORIES.length),
    office: sampleAddresses(town, STORIES.length, {
      seed: 2,
      visitType: 'office',
    }),
  };

  async function play(story: Story, number: number): Promise<void> {
    const { status, referral, verdict = null, visitType = 'residence' } = story;
    const startedAt = visitTime(number);
    const acting = (login: TestLogin) => (minutes: number) => ({
      ...container,
      caller: staff(login),
      clock: { now: () => new Date(startedAt + minutes * MINUTE_MS) },
    });
    const supervisor = acting(LOGINS.supervisor);
    const executive = acting(EXECUTIVES[number % EXECUTIVES.length]!);

    const created = await createCase(supervisor(-23 * 60), {
      ...detailsOf(story, number, places[visitType][number]!),
      assigneeId: executive(0).caller.id,
    });
    const { id } = created;
    if (status === 'cancelled') {
      await updateCase(supervisor(0), id, { status });
    }
    if (status === 'assigned' || status === 'cancelled') {
      return;
    }
    await startCase(executive(0), id, {
      startedAt: new Date(startedAt).toISOString(),
    });
    if (status === 'in_progress') {
      return;
    }
    const send = await makeVisit(created, story, number, startedAt);
    await send(executive(14));
    if (referral) {
      await reviewCase(supervisor(40), id, {
        decision: 'refer_back',
        note: referral,
      });
    }
    if (referral && status === 'submitted') {
      await send(executive(55), {
        remarks:
          "Met the customer at home. The electricity bill is in the customer's own name.",
      });
    }
    if (status === 'approved' || status === 'rejected') {
      await reviewCase(supervisor(70), id, {
        decision: status === 'approved' ? 'approve' : 'reject',
        note: verdict,
      });
    }
  }

  await Promise.all(STORIES.map(play));
}
