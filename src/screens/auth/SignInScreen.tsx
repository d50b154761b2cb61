import { ROUTES } from '@doorproof/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  EMAIL_INPUT,
  FormFailure,
  FormText,
  LinkButton,
  Logo,
  OfflineBanner,
  Screen,
  Text,
} from '../../components';
import { useCheckedForm, useShort } from '../../hooks';
import { selectSession, useAppSelector, useRuntime } from '../../redux';
import type { StackProps } from '../../types/routes';
import { Welcome } from './Welcome';

const SMALL_LOGO = 72;

export function SignInScreen({ navigation }: StackProps<'SignIn'>) {
  const { t } = useTranslation();
  const { session, platform } = useRuntime();
  const { endedBecause } = useAppSelector(selectSession);
  const short = useShort();
  const [sendingCode, setSendingCode] = useState(false);
  const form = useCheckedForm({
    schema: ROUTES.login.body,
    defaults: { email: '', password: '' },
    save: session.signIn,
  });

  async function sendCode() {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = form.getValues('email').trim();
    setSendingCode(true);
    const { error } = await session.requestCode({ email });
    setSendingCode(false);
    if (error) {
      form.showFailure(error);
    } else {
      navigation.navigate('OneTimeCode', { email });
    }
  }

  return (
    <Screen width="narrow" centred>
      <Welcome
        picture={<Logo size={short ? SMALL_LOGO : undefined} />}
        title={t('common.appName')}
        message={t('auth.tagline')}
      />
      {endedBecause && endedBecause !== 'signed_out' && !form.failure && (
        <Banner tone="amber" message={t(`auth.ended.${endedBecause}`)}>
          {platform.field && <Text variant="small">{t('auth.workKept')}</Text>}
        </Banner>
      )}
      <OfflineBanner message={t('auth.offline')} />
      <FormText
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        control={form.control}
        name="password"
        label={t('auth.password')}
        icon={Lock}
        secret
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormFailure message={form.failure} />
      <Button label={t('auth.signIn')} busy={form.busy} onPress={form.submit} />
      <Column>
        <Text variant="small" tone="muted" centred>
          {t('auth.noPassword')}
        </Text>
        <LinkButton
          centred
          label={t('auth.useCode')}
          disabled={sendingCode}
          onPress={sendCode}
        />
      </Column>
    </Screen>
  );
}
