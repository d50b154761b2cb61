import { runChecks } from '../services/checks/run-checks';
import type { JobName } from './enqueue';
import type { Job } from './job';
import { mailCode } from './mail-code';
import { mailExport } from './mail-export';
import { mailInvitation } from './mail-invitation';

export const JOBS: { [Name in JobName]: Job<Name> } = {
  checkVisit: runChecks,
  mailCode,
  mailExport,
  mailInvitation,
};
