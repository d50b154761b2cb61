import { tz } from '@date-fns/tz';
import {
  DAY_MS,
  HOUR_MS,
  isOpen,
  MINUTE_MS,
  type Case,
  type NewCase,
} from '@doorproof/domain';
import { format } from 'date-fns/format';
import type { Context } from '../../server/src/container';
import { createCase } from '../../server/src/services/cases/create-cases';
import { updateCase } from '../../server/src/services/cases/update-case';
import { reviewCase } from '../../server/src/services/cases/review-case';
import { startCase } from '../../server/src/services/cases/start-case';
import { LOGINS, type TestLogin } from '../logins';
import { northOf } from '../north-of';
import type { SampleAddress } from '../town';
import type { Story } from './stories';
import { TIME_ZONE } from './time-zone';
import { makeVisit } from './visits';

export type Acting = (login: TestLogin, at: number) => Context;

const CLIENTS = [
  'Kaveri Bank',
  'Trident Finance',
  'Kaveri Bank',
  'Ashoka Housing Loans',
];
const EXECUTIVES = [LOGINS.executive, LOGINS.colleague, LOGINS.senior];
const DAYS_TO_DUE = [0, 1, 0, -2, 2, 0, 1, -1];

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

/** Whoever acts in a story, at so many minutes after its visit began. */
function castOf(number: number, acting: Acting) {
  const playedBy = (login: TestLogin) => (minutes: number) =>
    acting(login, visitTime(number) + minutes * MINUTE_MS);
  return {
    supervisor: playedBy(LOGINS.supervisor),
    executive: playedBy(EXECUTIVES[number % EXECUTIVES.length]!),
  };
}

export function assignStory(
  story: Story,
  number: number,
  acting: Acting,
  place: SampleAddress,
): Promise<Case> {
  const { supervisor, executive } = castOf(number, acting);
  return createCase(supervisor(-23 * 60), {
    ...detailsOf(story, number, place),
    assigneeId: executive(0).caller.id,
  });
}

export async function playStory(
  created: Case,
  story: Story,
  number: number,
  acting: Acting,
  places: ReadonlyMap<string, SampleAddress>,
): Promise<void> {
  const { customerName, madeAt = customerName, status, referral } = story;
  const startedAt = visitTime(number);
  const { supervisor, executive } = castOf(number, acting);
  const place = places.get(customerName)!;
  const { id } = created;
  const occasion = { number, startedAt, door: places.get(madeAt)! };

  if (status === 'cancelled') {
    await updateCase(supervisor(-10), id, { status });
    if (story.unheardOf) {
      const send = await makeVisit(created, story, occasion);
      await send(executive(14));
    }
    return;
  }
  if (story.unheardOf) {
    await updateCase(supervisor(-10), id, { addrLat: northOf(place, 300).lat });
  }
  if (status === 'assigned') {
    return;
  }
  await startCase(executive(0), id, {
    startedAt: new Date(startedAt).toISOString(),
  });
  if (status === 'in_progress') {
    return;
  }
  const send = await makeVisit(created, story, occasion);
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
      note: story.verdict ?? null,
    });
  }
}
