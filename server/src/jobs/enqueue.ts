import type { ReportRange } from '@doorproof/domain';
import { sql } from 'kysely';
import type { Container } from '../container';
import type { Db } from '../db/database';
import { prepared, type Slots } from '../db/prepared';

/** What each job is given. It lies in the queue as plain JSON, so it holds no secret and no customer data. */
export interface JobPayloads {
  /** Null for an unknown address, which is queued all the same so that the reply takes as long. */
  mailCode: { userId: string | null };
  mailInvitation: { userId: string };
  checkVisit: { orgId: string; caseId: string; verificationId: string };
  mailExport: { userId: string; range: ReportRange };
}
export type JobName = keyof JobPayloads;

/** A job that throws is tried again, ever more slowly, for about four days. */
export type Job<Name extends JobName> = (
  container: Container,
  payload: JobPayloads[Name],
) => Promise<void>;

/** Someone is waiting for these, most urgently for the first. Every other job is background work. */
const AWAITED: JobName[] = ['mailCode', 'mailInvitation'];
export const BACKGROUND = 'background';

const addJob = prepared(
  (
    _,
    job: Slots<{
      name: string;
      payload: object;
      priority: number;
      flags: string[] | null;
    }>,
  ) =>
    sql`select from graphile_worker.add_job(${job.name}, ${job.payload}, priority => ${job.priority}, flags => ${job.flags})`,
);

/** Given a transaction, the job exists only if that commits. It may run more than once. */
export async function enqueue<Name extends JobName>(
  db: Db,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  const urgency = AWAITED.includes(name)
    ? { priority: AWAITED.indexOf(name), flags: null }
    : { priority: AWAITED.length, flags: [BACKGROUND] };
  await addJob(db, { name, payload, ...urgency });
}
