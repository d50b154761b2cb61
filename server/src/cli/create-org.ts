import {
  check,
  describeProblem,
  fields,
  LIMITS,
  Refusal,
} from '@doorproof/domain';
import { Command, InvalidArgumentError } from 'commander';
import { sql } from 'kysely';
import type * as z from 'zod';
import type { Container } from '../container';
import { createOrganisation } from '../services/accounts/invitations';
import { OperatorError } from '../settings/operator-error';
import { withContainer } from './with-container';

interface Options {
  name: string;
  timeZone: string;
  adminName: string;
  adminEmail: string;
}

const checkedBy = (schema: z.ZodType<string>) => (typed: string) => {
  const result = check(schema, typed);
  if (!result.ok) {
    throw new InvalidArgumentError(
      result.problems.map(problem => describeProblem(problem)).join(' '),
    );
  }
  return result.value;
};
const asName = checkedBy(fields.requiredText(LIMITS.text.name));

function nodeKnows(timeZone: string): boolean {
  try {
    return Boolean(Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Both Node and PostgreSQL count days in the zone, and they read "IST" or "+05:30" differently. */
async function zoneNamed({ db }: Container, typed: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where lower(name) = lower(${typed})`.execute(
    db,
  );
  const name = rows[0]?.name;
  if (!name || !nodeKnows(name)) {
    throw new OperatorError(
      `--time-zone must name a zone like Asia/Kolkata, which ${typed} does not.`,
    );
  }
  return name;
}

async function create(container: Container, options: Options): Promise<void> {
  const { name, adminName, adminEmail: email } = options;
  const timeZone = await zoneNamed(container, options.timeZone);
  await createOrganisation(container, {
    name,
    timeZone,
    admin: { name: adminName, email },
  }).catch((error: unknown) => {
    throw error instanceof Refusal
      ? new OperatorError(`--admin-email ${email} already belongs to a user.`)
      : error;
  });
  console.log(
    `Created ${name}. The running server mails ${email} an invitation.`,
  );
}

export const createOrg = new Command('create-org')
  .description('create an organisation and invite its first admin')
  .requiredOption('--name <name>', "the organisation's name", asName)
  .requiredOption(
    '--time-zone <zone>',
    'where its days begin, like Asia/Kolkata',
  )
  .requiredOption('--admin-name <name>', "the admin's name", asName)
  .requiredOption(
    '--admin-email <email>',
    'where the invitation goes',
    checkedBy(fields.email),
  )
  .action((options: Options) =>
    withContainer(container => create(container, options)),
  );
