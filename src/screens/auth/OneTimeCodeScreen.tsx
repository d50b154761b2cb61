import { ROUTES } from '@doorproof/domain';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import {
  Button,
  CodeField,
  IconDisc,
  OfflineBanner,
  Screen,
} from '../../components';
import { useCheckedForm } from '../../hooks';
import { useRuntime } from '../../redux';
import { isRefusal } from '../../services';
import type { StackProps } from '../../types/routes';
import { ResendCode } from './ResendCode';
import { Welcome } from './Welcome';

export function OneTimeCodeScreen({ route }: StackProps<'OneTimeCode'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { session } = useRuntime();
  const boxes = useRef<OtpInputRef>(null);
  const form = useCheckedForm({
    schema: ROUTES.verifyCode.body,
    defaults: { email, code: '' },
    async save(typed) {
      const result = await session.signInWithCode(typed);
      if (isRefusal(result.error, 'wrong_code')) {
        startOver();
      }
      return result;
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });

  function startOver() {
    form.reset();
    boxes.current?.clear();
    boxes.current?.focus();
  }

  return (
    <Screen title={t('auth.code.header')} width="narrow">
      <Welcome
        picture={<IconDisc icon={MailOpen} />}
        title={t('auth.code.title')}
        message={t('auth.code.message', { email })}
      />
      <OfflineBanner message={t('auth.offline')} />
      <CodeField
        ref={boxes}
        label={t('auth.code.label')}
        error={fieldState.error?.message ?? form.failure}
        onChange={code => form.setValue(field.name, code)}
        onFilled={form.submit}
      />
      <Button label={t('auth.signIn')} busy={form.busy} onPress={form.submit} />
      <ResendCode
        email={email}
        onSent={startOver}
        onFailed={form.showFailure}
      />
    </Screen>
  );
}
