import { ROLES } from '@doorproof/domain';
import { useTerms } from '../../hooks';

export function useRoleChoices() {
  const terms = useTerms();
  return ROLES.map(value => ({ value, label: terms(`role.${value}`) }));
}
