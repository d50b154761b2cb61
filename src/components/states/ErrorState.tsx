import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFailureText, useOnline, type Failure } from '../../hooks';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  failure: Failure;
  onRetry: () => unknown;
}

/** Why something could not be loaded. With no connection, it says that instead. */
export function ErrorState({ failure, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const retry = { label: t('common.retry'), onPress: onRetry };
  return useOnline() ? (
    <EmptyState
      icon={CircleAlert}
      tone="red"
      title={t('common.failure.title')}
      message={failureText(failure)}
      action={retry}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      tone="amber"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      action={retry}
    />
  );
}
