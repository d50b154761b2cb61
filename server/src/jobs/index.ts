import type { JobName } from './enqueue';
import type { Job } from './job';
import { mailCode } from './mail-code';
import { mailInvitation } from './mail-invitation';

export const JOBS: { [Name in JobName]: Job<Name> } = {
  mailCode,
  mailInvitation,
};
