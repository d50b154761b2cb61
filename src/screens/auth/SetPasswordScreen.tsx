import { ROUTES } from '@doorproof/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormFailure,
  IconDisc,
  LinkButton,
  NewPasswordField,
  Screen,
} from '../../components';
import { useCheckedForm, useToast } from '../../hooks';
import { passwordPromptSet, useAppDispatch, useRuntime } from '../../redux';
import { Welcome } from './Welcome';

/** Follows a sign-in by code: a first one, or one after a forgotten password. */
export function SetPasswordScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const form = useCheckedForm({
    schema: ROUTES.setPassword.body,
    defaults: { password: '' },
    save: session.setPassword,
    onSaved: () => toast(t('auth.newPassword.saved')),
  });

  return (
    <Screen width="narrow" centred>
      <Welcome
        picture={<IconDisc icon={KeyRound} />}
        title={t('auth.newPassword.title')}
        message={t('auth.newPassword.message')}
      />
      <NewPasswordField control={form.control} onSubmit={form.submit} />
      <FormFailure message={form.failure} />
      <Button
        label={t('auth.newPassword.save')}
        busy={form.busy}
        onPress={form.submit}
      />
      <LinkButton
        centred
        label={t('auth.newPassword.skip')}
        onPress={() => dispatch(passwordPromptSet(false))}
      />
    </Screen>
  );
}
