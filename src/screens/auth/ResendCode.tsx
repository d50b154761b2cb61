import { LIMITS, SECOND_MS } from '@doorproof/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, Text } from '../../components';
import { usePlatform, useToast, type Failure } from '../../hooks';
import { useRuntime } from '../../redux';

interface ResendCodeProps {
  email: string;
  onSent: () => void;
  onFailed: (failure: Failure) => void;
}

/** Reads the clock, since timers stop while the user is away in their mail app. */
function useCountdown(lengthMs: number) {
  const { clock } = usePlatform();
  const [now, setNow] = useState(clock.now);
  const [startedAt, setStartedAt] = useState(now);
  const seconds = Math.ceil((startedAt + lengthMs - now) / SECOND_MS);

  useEffect(
    () =>
      seconds > 0
        ? clock.after(SECOND_MS, () => setNow(clock.now()))
        : undefined,
    [clock, now, seconds],
  );

  function restart() {
    const time = clock.now();
    setNow(time);
    setStartedAt(time);
  }
  return { seconds, restart };
}

export function ResendCode({ email, onSent, onFailed }: ResendCodeProps) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const toast = useToast();
  const { seconds, restart } = useCountdown(LIMITS.code.resendMs);
  const [sending, setSending] = useState(false);

  async function resend() {
    setSending(true);
    const { error } = await session.requestCode({ email });
    setSending(false);
    if (error) {
      onFailed(error);
      return;
    }
    restart();
    onSent();
    toast(t('auth.code.resent'));
  }

  return seconds > 0 ? (
    <Text variant="small" tone="muted" centred>
      {t('auth.code.resendIn', { seconds })}
    </Text>
  ) : (
    <LinkButton
      centred
      label={t('auth.code.resend')}
      disabled={sending}
      onPress={resend}
    />
  );
}
