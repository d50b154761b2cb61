import { MINUTE_MS } from '@doorproof/domain';
import type { Caller, Container } from '../../server/src/container';
import { hashPassword } from '../../server/src/services/accounts/password-hashes';
import { noteSync } from '../../server/src/services/cases/phone-syncs';
import { LOGINS, TEST_PASSWORD, type TestLogin } from '../logins';
import { sampleAddresses, type Town } from '../town';
import { assignStory, playStory, type Acting } from './play-story';
import { STORIES } from './stories';
import { TIME_ZONE } from './time-zone';

const SYNCS = [
  { login: LOGINS.executive, minutesAgo: 4, unsent: 1 },
  { login: LOGINS.colleague, minutesAgo: 26, unsent: 0 },
  { login: LOGINS.senior, minutesAgo: 15 * 60, unsent: 0 },
];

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

function placeStories(town: Town) {
  const places = {
    residence: sampleAddresses(town, STORIES.length),
    office: sampleAddresses(town, STORIES.length, {
      seed: 2,
      visitType: 'office',
    }),
  };
  return new Map(
    STORIES.map(({ customerName, visitType = 'residence' }, number) => [
      customerName,
      places[visitType][number]!,
    ]),
  );
}

/** A made-up agency, whose cases go through the server's own services at the times they happened. */
export async function seedAgency(
  container: Container,
  town: Town,
): Promise<void> {
  const staff = await hireStaff(container);
  const places = placeStories(town);
  const acting: Acting = (login, at) => ({
    ...container,
    caller: staff(login),
    clock: { now: () => new Date(at) },
  });

  // One at a time and the oldest first, so that references rise with the date.
  const assigned = [];
  for (const [number, story] of [...STORIES.entries()].reverse()) {
    const place = places.get(story.customerName)!;
    const created = await assignStory(story, number, acting, place);
    assigned.push({ created, story, number });
  }

  await Promise.all([
    ...assigned.map(({ created, story, number }) =>
      playStory(created, story, number, acting, places),
    ),
    ...SYNCS.map(({ login, minutesAgo, unsent }) =>
      noteSync(acting(login, Date.now() - minutesAgo * MINUTE_MS), unsent),
    ),
  ]);
}
