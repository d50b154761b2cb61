import UserRound from 'lucide-react-native/icons/user-round';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useExecutiveChoices, useFailureText } from '../../hooks';
import { Banner } from '../feedback';
import { FormDropdown } from '../forms';

interface AssigneeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function AssigneeField<Values extends FieldValues, Output>(
  field: AssigneeFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const { options, query } = useExecutiveChoices();
  const nobody = query.data !== undefined && options.length === 0;

  return (
    <>
      <FormDropdown
        {...field}
        icon={UserRound}
        label={t('caseForm.assignee')}
        hint={nobody ? t('caseForm.noExecutives') : undefined}
        options={options}
      />
      {query.error && (
        <Banner
          tone="red"
          message={failureText(query.error)}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
    </>
  );
}
