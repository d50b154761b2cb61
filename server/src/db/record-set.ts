import { sql, type RawBuilder } from 'kysely';
import type { Tables } from './tables';

const columnNames = new Map<string, string>();

function columnOf(field: string): string {
  const column =
    columnNames.get(field) ?? field.replace(/[A-Z]/g, '_$&').toLowerCase();
  columnNames.set(field, column);
  return column;
}

function toColumns(row: object): object {
  const columns: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(row)) {
    columns[columnOf(field)] = Buffer.isBuffer(value)
      ? `\\x${value.toString('hex')}`
      : value;
  }
  return columns;
}

/** Any number of rows as one parameter, so that one prepared statement writes one or 10,000. */
export const recordSet = (rows: readonly object[]): string =>
  JSON.stringify(rows.map(toColumns));

export const columnList = (fields: readonly string[], prefix = '') =>
  sql.join(fields.map(field => sql.ref(prefix + field)));

export const insertRecordSet = <Table extends keyof Tables>(
  table: Table,
  fields: readonly (keyof Tables[Table] & string)[],
  rows: RawBuilder<string>,
) => sql`
  insert into ${sql.table(table)} (${columnList(fields)})
  select ${columnList(fields)}
  from json_populate_recordset(null::${sql.table(table)}, ${rows})`;
