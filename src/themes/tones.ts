import type { CaseStatus, Outcome } from '@doorproof/domain';
import type { Tone } from './palette';

export const STATUS_TONES: Record<CaseStatus, Tone> = {
  assigned: 'blue',
  in_progress: 'amber',
  pending_sync: 'amber',
  submitted: 'green',
  referred_back: 'violet',
  approved: 'green',
  rejected: 'red',
  cancelled: 'muted',
};

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  positive: 'green',
  negative: 'red',
  untraceable: 'amber',
};
