import type { VisitProblem } from '@doorproof/domain';

/** Why something that the executive asked for did not happen. The visit is then as it was. */
export type Mishap =
  | { kind: 'not_saved' | 'not_yours' | 'camera_failed' }
  | { kind: 'file_unreadable' | 'file_wrong_type' }
  | { kind: 'problems'; problems: VisitProblem[] };

export const mishapOfSaving = (saving: Promise<void>): Promise<Mishap | null> =>
  saving.then(
    () => null,
    () => ({ kind: 'not_saved' }),
  );
