import { ROUTES } from '@doorproof/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FormFailure,
  FormText,
  NewPasswordField,
  OfflineBanner,
  Screen,
} from '../../components';
import { useCheckedForm, useLeaveGuard, useToast } from '../../hooks';
import { selectUser, useAppSelector, useRuntime } from '../../redux';
import type { StackProps } from '../../types/routes';

export function PasswordScreen({ navigation }: StackProps<'Password'>) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const toast = useToast();
  const hasPassword = useAppSelector(selectUser)?.hasPassword;
  const form = useCheckedForm({
    schema: ROUTES.setPassword.body,
    defaults: { password: '', ...(hasPassword && { currentPassword: '' }) },
    save: session.setPassword,
    onSaved() {
      toast(t('auth.newPassword.saved'));
      allowLeaving();
      navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.unsaved);

  return (
    <Screen
      title={t(
        hasPassword ? 'profile.changePassword' : 'auth.newPassword.title',
      )}
      width="narrow"
      footer={
        <Button
          label={t('auth.newPassword.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <OfflineBanner message={t('common.offline.message')} />
      {hasPassword && (
        <FormText
          control={form.control}
          name="currentPassword"
          label={t('profile.currentPassword')}
          hint={t('profile.forgotPassword')}
          icon={Lock}
          secret
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <NewPasswordField control={form.control} onSubmit={form.submit} />
      <FormFailure message={form.failure} />
      <Banner message={t('profile.otherDevices')} />
    </Screen>
  );
}
