import { selectOutbox, useAppSelector } from '../../redux';
import type { Visit } from '../../services';

/** Undefined once the server has accepted the whole visit. */
export const useOutboxItem = (visit: Visit | undefined) =>
  useAppSelector(state =>
    selectOutbox(state).find(item => item.visit.id === visit?.id),
  );
