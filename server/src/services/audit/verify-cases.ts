import pLimit from 'p-limit';
import { readCaseRecords } from '../cases/case-file';
import type { MediaAccess } from '../media/encrypted-objects';
import { findDamage } from './find-damage';

const CASES_A_PAGE = 500;
const CASES_AT_ONCE = 4;

/** Checks every case of every organisation, and gives each one's result with the progress so far. */
export async function* verifyEveryCase(access: MediaAccess) {
  const cases = access.db.selectFrom('cases');
  const { total } = await cases
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const inOrder = cases
    .select(['id', 'reference'])
    .orderBy('id')
    .limit(CASES_A_PAGE);
  const limit = pLimit(CASES_AT_ONCE);
  let checked = 0;
  let lastId: string | undefined;
  do {
    const page = await (
      lastId ? inOrder.where('id', '>', lastId) : inOrder
    ).execute();
    const results = await limit.map(page, async found => ({
      ...found,
      damage: await findDamage(access, await readCaseRecords(access, found.id)),
    }));
    yield* results.map(result => ({ ...result, checked: ++checked, total }));
    lastId = page.at(-1)?.id;
  } while (lastId);
}
