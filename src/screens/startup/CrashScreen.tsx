import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { usePlatform } from '../../hooks';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const platform = usePlatform();

  // The very first screen may be the one that crashed.
  useEffect(() => {
    platform.hideSplash?.();
  }, [platform]);

  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="red"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.action'),
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}
