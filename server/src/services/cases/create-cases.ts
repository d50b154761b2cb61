import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  Refusal,
  type Case,
  type NewCase,
  type Problem,
} from '@doorproof/domain';
import { sql } from 'kysely';
import type { Context } from '../../container';
import { violates } from '../../db/failures';
import { EMPTY_CHAIN } from '../audit/chain';
import { findAssignees } from './assignees';
import { CaseChange, type Authorship } from './case-change';
import { asCases, caseFor } from './case-scope';
import { authorshipOf, saveNewCases } from './case-transaction';
import { generateReferences, takenReferences } from './references';

/** Names a field of the request's nth case. */
type FieldPath = (index: number, field: keyof NewCase) => string;
type Entry = NewCase & { id: string; index: number };

// Sealing a large batch takes a while, and other requests get a turn in between.
const CASES_A_TURN = 200;

async function findExisting(
  { db, caller }: Context,
  entries: Entry[],
): Promise<Case[]> {
  const found = await asCases(db.selectFrom('cases'))
    .where('id', '=', sql<string>`any(${entries.map(entry => entry.id)})`)
    .execute();
  if (found.some(existing => existing.orgId !== caller.orgId)) {
    throw new Refusal('id_reused');
  }
  return found;
}

function* problemsIn(
  entries: Entry[],
  assigneeNames: Map<string, string>,
  taken: Set<string>,
  pathOf: FieldPath,
): Iterable<Problem> {
  const ids = new Set<string>();
  const references = new Set<Entry['reference']>();
  for (const { index, id, reference, assigneeId } of entries) {
    if (ids.has(id)) {
      yield { field: pathOf(index, 'id'), code: 'repeated' };
    }
    if (reference && (taken.has(reference) || references.has(reference))) {
      yield { field: pathOf(index, 'reference'), code: 'taken' };
    }
    if (!assigneeNames.has(assigneeId)) {
      yield { field: pathOf(index, 'assigneeId'), code: 'not_an_executive' };
    }
    ids.add(id);
    references.add(reference);
  }
}

/** Lists are in order of creation, so a batch's cases are created a microsecond apart. */
function microsecondsBefore(instant: string, count: number): string {
  const ms = Math.ceil(count / 1000);
  const rest = String(ms * 1000 - count).padStart(3, '0');
  return new Date(Date.parse(instant) - ms)
    .toISOString()
    .replace('Z', `${rest}Z`);
}

function openCase(
  entry: Entry &
    Pick<Case, 'orgId' | 'reference' | 'assigneeName' | 'createdAt'>,
  authorship: Authorship,
): CaseChange {
  const { actorId, at } = authorship;
  const change = new CaseChange(
    {
      pinPrecision: 'manual',
      client: null,
      clientReference: null,
      instructions: null,
      ...entry,
      createdBy: actorId,
      status: 'assigned',
      reviewNote: null,
      latestVerificationId: null,
      outcome: null,
      flagCodes: [],
      checksPending: false,
      statusChangedAt: at,
      updatedAt: at,
      submittedAt: null,
      chainHead: EMPTY_CHAIN,
    },
    authorship,
  );
  change.create();
  return change;
}

async function openCases(
  context: Context,
  entries: Entry[],
  pathOf: FieldPath,
): Promise<CaseChange[]> {
  const { orgId } = context.caller;
  const assignees = await findAssignees(
    context.db,
    orgId,
    entries.map(entry => entry.assigneeId),
  );
  const names = new Map(
    assignees.map(found => [found.assigneeId, found.assigneeName]),
  );
  const typed = entries.flatMap(entry => entry.reference ?? []);
  const problems = [
    ...problemsIn(
      entries,
      names,
      await takenReferences(context, typed),
      pathOf,
    ),
  ];
  if (problems.length > 0) {
    throw new Refusal('validation', { problems });
  }

  const generated = await generateReferences(
    context,
    entries.length - typed.length,
    new Set(typed),
  );
  const authorship = await authorshipOf(context);
  const changes: CaseChange[] = [];
  for (const entry of entries) {
    const reference = entry.reference ?? generated.shift()!;
    const assigneeName = names.get(entry.assigneeId)!;
    const toCome = entries.length - changes.length - 1;
    const createdAt = microsecondsBefore(authorship.at, toCome);
    changes.push(
      openCase(
        { ...entry, orgId, reference, assigneeName, createdAt },
        authorship,
      ),
    );
    if (changes.length % CASES_A_TURN === 0) {
      await nextTurn();
    }
  }
  return changes;
}

async function createMissing(
  context: Context,
  entries: Entry[],
  pathOf: FieldPath,
): Promise<Case[]> {
  const existing = await findExisting(context, entries);
  const byId = new Map(existing.map(found => [found.id, found]));
  const changes = await openCases(
    context,
    entries.filter(entry => !byId.has(entry.id)),
    pathOf,
  );
  await saveNewCases(context.db, changes);
  for (const { current } of changes) {
    const createdAt = new Date(current.createdAt).toISOString();
    byId.set(current.id, { ...current, createdAt });
  }
  return entries.map(entry => caseFor(context.caller, byId.get(entry.id)!));
}

/** Creates all of the cases or none. One whose id is already there is given back as it stands. */
export async function createCases(
  context: Context,
  cases: readonly NewCase[],
  pathOf: FieldPath = (index, field) => `cases.${index}.${field}`,
): Promise<Case[]> {
  const entries = cases.map((details, index) => ({
    ...details,
    id: details.id ?? randomUUID(),
    index,
  }));
  try {
    return await createMissing(context, entries, pathOf);
  } catch (error) {
    // A clash may be with a twin of this request that has just committed, which a second look finds.
    const mayBeTwin =
      error instanceof Refusal ||
      violates(error, 'cases_pkey') ||
      violates(error, 'cases_reference_key');
    if (mayBeTwin) {
      return createMissing(context, entries, pathOf);
    }
    throw error;
  }
}

export async function createCase(
  context: Context,
  details: NewCase,
): Promise<Case> {
  const [created] = await createCases(context, [details], (_, field) => field);
  return created!;
}
