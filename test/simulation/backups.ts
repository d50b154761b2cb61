const OF_ORG = 'org_id = $1';
const among = (column: string, table: string, where: string) =>
  `${column} in (select id from ${table} where ${where})`;
const OF_CASES = among('case_id', 'cases', OF_ORG);
const OF_VISITS = among('verification_id', 'verifications', OF_CASES);

/** What one organisation needs in order to carry on elsewhere, parents first. */
const TABLES = {
  stored_keys: '$1::uuid is not null',
  sync_epoch: '$1::uuid is not null',
  organisations: 'id = $1',
  users: OF_ORG,
  sign_ins: among('user_id', 'users', OF_ORG),
  cases: OF_ORG,
  case_counters: OF_ORG,
  case_holders: OF_ORG,
  audit_events: OF_CASES,
  verifications: OF_CASES,
  attachments: OF_VISITS,
  attachment_pieces: among('attachment_id', 'attachments', OF_VISITS),
};

/** A whole database takes too long to dump for each schedule, so this takes one organisation's rows. */
export async function dumpOrganisation(pool, orgId: string) {
  const columns = Object.entries(TABLES).map(
    ([table, where]) =>
      `(select json_agg(t)::text from ${table} t where ${where}) as ${table}`,
  );
  const { rows } = await pool.query(`select ${columns.join()}`, [orgId]);
  return rows[0];
}

export async function loadOrganisation(pool, dump) {
  await pool.query('delete from sync_epoch');
  const { rows } = await pool.query(
    `select attrelid::regclass::text as name, string_agg(quote_ident(attname), ',') as columns
     from pg_attribute
     where attrelid = any($1::regclass[]) and attnum > 0 and attgenerated = '' and not attisdropped
     group by attrelid`,
    [Object.keys(TABLES)],
  );
  for (const table of Object.keys(TABLES)) {
    const { columns } = rows.find(row => row.name === table);
    await pool.query(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${table}, $1)
       on conflict do nothing`,
      [dump[table]],
    );
  }
}

/** New rows must sort after the loaded ones, which keep their positions. */
export const makeRoomForLoads = pool =>
  pool.query(
    `select setval(oid, 1000000000) from pg_class
     where relkind = 'S' and relnamespace = 'public'::regnamespace`,
  );
