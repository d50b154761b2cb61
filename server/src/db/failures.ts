import pg from 'pg';

/** The SQLSTATE of a database error, or the code of one of Node's. */
export const codeOf = (error: unknown): string | undefined =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;

// Connection faults, deadlocks, lack of resources, shutdowns, I/O errors, a read-only standby,
// a transaction that stood idle, and a database that is closed to connections.
const PASSING_SQLSTATE = /^(08|40|53|57|58|25006|25P03|55000)/;
const NETWORK_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// node-postgres gives its own failures no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|connect ENOENT)|is not queryable$/;

/** Whether the same request may well succeed a little later. */
export function isDatabaseOutage(error: unknown): boolean {
  const code = codeOf(error) ?? '';
  return error instanceof pg.DatabaseError
    ? PASSING_SQLSTATE.test(code)
    : NETWORK_CODE.test(code) ||
        (error instanceof Error && DRIVER_MESSAGE.test(error.message));
}

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;

/** What may be logged of a failure. A database error's fields quote the row, and a bad value is in its message. */
export function traceOf(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const { stack = '', message } = error;
  const quotesValue =
    error instanceof pg.DatabaseError && error.code?.startsWith('22');
  return quotesValue ? stack.replace(message, 'A value was refused') : stack;
}
