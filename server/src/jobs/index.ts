import { mailCode } from '../services/accounts/codes';
import { mailInvitation } from '../services/accounts/invitations';
import { runChecks } from '../services/checks/run-checks';
import { mailExport } from '../services/reports/export-mail';
import type { Job, JobName } from './enqueue';

export const JOBS: { [Name in JobName]: Job<Name> } = {
  checkVisit: runChecks,
  mailCode,
  mailExport,
  mailInvitation,
};
