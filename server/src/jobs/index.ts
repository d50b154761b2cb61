import type { JobName } from './enqueue';
import type { Job } from './job';
import { mailCode } from './mail-code';
import { mailExport } from './mail-export';
import { mailInvitation } from './mail-invitation';

export const JOBS: { [Name in JobName]: Job<Name> } = {
  mailCode,
  mailExport,
  mailInvitation,
};
