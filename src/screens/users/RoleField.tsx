import { ROLES, type Role } from '@doorproof/domain';
import {
  useWatch,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoice } from '../../components';
import { useTerms } from '../../hooks';

interface RoleFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function RoleField<Values extends FieldValues, Output>(
  field: RoleFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const terms = useTerms();
  const role: Role = useWatch(field);
  return (
    <FormChoice
      {...field}
      label={t('users.role')}
      options={ROLES.map(value => ({ value, label: terms(`role.${value}`) }))}
      hint={t(`users.roleHint.${role}`)}
    />
  );
}
