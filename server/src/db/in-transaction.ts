import type { Db } from './database';

/** Hands `work` the same things, but with a transaction as their `db`. */
export const inTransaction = <Given extends { db: Db }, Result>(
  given: Given,
  work: (within: Given) => Promise<Result>,
): Promise<Result> =>
  given.db.transaction().execute(db => work({ ...given, db }));
