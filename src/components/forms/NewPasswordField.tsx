import { LIMITS, type ApiRequest } from '@doorproof/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from './FormFields';

interface NewPasswordFieldProps {
  control: Control<ApiRequest<'setPassword'>['body']>;
  onSubmit: () => void;
}

export function NewPasswordField({ control, onSubmit }: NewPasswordFieldProps) {
  const { t } = useTranslation();
  return (
    <FormText
      control={control}
      name="password"
      label={t('auth.newPassword.label')}
      hint={t('auth.newPassword.hint', { min: LIMITS.password.min })}
      icon={KeyRound}
      secret
      autoComplete="new-password"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
