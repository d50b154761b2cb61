import type { EqualityFn } from 'react-redux';
import { useAppSelector } from '../../redux';
import type { Visit } from '../../services';

/** Each keystroke makes a new draft, so the wizard's frame reads only the parts that it shows. */
export const useFromDraft = <Part>(
  visitId: string,
  select: (draft: Visit) => Part,
  isSame?: EqualityFn<Part>,
): Part =>
  // The wizard closes in the same render that finds its draft gone.
  useAppSelector(state => select(state.visits.byId[visitId]!), isSame);
