import type { Flag } from '@doorproof/domain';

/** A flag for one visit: the one being checked, or an earlier one that it casts doubt on. */
export interface Finding {
  caseId: string;
  verificationId: string;
  flag: Flag;
}
