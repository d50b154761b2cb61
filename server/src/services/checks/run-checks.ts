import type { Flag } from '@doorproof/domain';
import { uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { JobPayloads } from '../../jobs/enqueue';
import { chainKey } from '../audit/chain';
import { flagsMacOf, hasSoundFlags } from '../audit/flags-mac';
import { flagCodesOf } from '../cases/case-change';
import { lockCases } from '../cases/case-transaction';
import { announceChanges } from '../cases/change-feed';
import type { MediaAccess } from '../media/encrypted-objects';
import { readVerifications } from '../verifications/read-verifications';
import type { Finding } from './finding';
import { findReusedPhotos } from './reused-photos';
import { conductFlags } from './visit-rules';
import { checkWhereabouts } from './whereabouts';

type AcceptedVisit = JobPayloads['checkVisit'];

const readFlags = prepared((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('verifications')
    .select(['id', 'caseId', 'flags', 'checksPending', 'flagsMac'])
    .where('id', '=', sql<string>`any(${ids})`),
);

const writeFlags = prepared(
  (
    _,
    visit: Slots<{
      id: string;
      caseId: string;
      flags: string;
      codes: string[];
      checksPending: boolean;
      flagsMac: Buffer;
    }>,
  ) => sql`
    with flagged as (
      update verifications
      set flags = ${visit.flags}, checks_pending = ${visit.checksPending}, flags_mac = ${visit.flagsMac}
      where id = ${visit.id}
    )
    update cases set flag_codes = ${visit.codes}, checks_pending = ${visit.checksPending}
    where id = ${visit.caseId} and latest_verification_id = ${visit.id}`,
);

/** A visit keeps only its first flag on each subject. */
const subjectOf = (flag: Flag) =>
  'attachmentId' in flag ? `${flag.code} ${flag.attachmentId}` : flag.code;

async function saveFindings(
  trx: Db,
  key: Buffer,
  checked: AcceptedVisit,
  findings: Finding[],
): Promise<void> {
  const touched = [checked, ...findings];
  const cases = await lockCases(trx, {
    orgId: checked.orgId,
    ids: uniq(touched.map(visit => visit.caseId)),
  });
  const visits = await readFlags(trx, {
    ids: touched.map(visit => visit.verificationId),
  });
  const changedIds = new Set<string>();
  for (const visit of visits) {
    const found = findings.filter(
      finding => finding.verificationId === visit.id,
    );
    const flags = uniqBy(
      [...visit.flags, ...found.map(finding => finding.flag)],
      subjectOf,
    );
    const isChecked = visit.id === checked.verificationId;
    if (isChecked || flags.length > visit.flags.length) {
      const checksPending = visit.checksPending && !isChecked;
      await writeFlags(trx, {
        ...visit,
        flags: JSON.stringify(flags),
        codes: flagCodesOf(flags),
        checksPending,
        // Flags that were tampered with keep their stale MAC, so that it still shows.
        flagsMac: hasSoundFlags(key, visit)
          ? flagsMacOf(key, { ...visit, flags, checksPending })
          : visit.flagsMac,
      });
      changedIds.add(visit.caseId);
    }
  }
  await announceChanges(
    trx,
    cases.filter(({ id }) => changedIds.has(id)),
  );
}

/** Compares an accepted visit with the organisation's others. A second run adds nothing. */
export async function runChecks(
  access: MediaAccess,
  accepted: AcceptedVisit,
): Promise<void> {
  const { orgId, caseId, verificationId } = accepted;
  const records = await readVerifications(access.db, caseId);
  const index = records.findIndex(record => record.id === verificationId);
  const visit = records[index];
  if (!visit) {
    throw new Error(`The visit ${verificationId} is missing`);
  }
  const findings = [
    ...(await findReusedPhotos(access, orgId, verificationId)),
    ...(await checkWhereabouts(access.db, verificationId)),
    ...conductFlags(visit, records.slice(0, index)).map(flag => ({
      caseId,
      verificationId,
      flag,
    })),
  ];
  const key = await chainKey(access);
  await access.db
    .transaction()
    .execute(trx => saveFindings(trx, key, accepted, findings));
}
