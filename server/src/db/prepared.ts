import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type { Pool, Submittable } from 'pg';
import type { Tables } from './tables';

const statementNames = new Map<string, string>();

/** Gives the statements of `prepared` a name, so that each connection plans them only once. */
export const preparingPool = (pool: Pool): PostgresPool => ({
  end: () => pool.end(),
  async connect() {
    const client = await pool.connect();
    const query = (text: string | Submittable, values?: unknown[]) =>
      typeof text === 'string'
        ? client.query({ name: statementNames.get(text), text, values })
        : client.query(text);
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: destroy => client.release(destroy),
    };
  },
});

class Slot {
  constructor(readonly name: string | symbol) {}
}

export type Slots<Values> = {
  [Name in keyof Values]-?: RawBuilder<Values[Name]>;
};

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A query for a hot path: built once, with a slot for each value, and planned once a connection.
 * It suits queries whose best plan is the same for all values.
 */
export function prepared<Values extends object, Row>(
  build: (
    db: Kysely<Tables>,
    slots: Slots<Values>,
  ) => Compilable<Row> | RawBuilder<Row>,
): (db: Kysely<Tables>, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(db, slots as Slots<Values>).compile(db);
    if (!statementNames.has(query.sql)) {
      statementNames.set(query.sql, `doorproof_${statementNames.size}`);
    }
    const parameters = query.parameters.map(value =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
