import { useTranslation } from 'react-i18next';
import { useFailureText, useOnline, type Failure } from '../../hooks';
import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

interface StaleBannerProps {
  query: { error?: Failure; refetch: () => unknown };
}

/** Goes above a query's data, and says when it could not be brought up to date. */
export function StaleBanner({ query }: StaleBannerProps) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  return useOnline() && query.error ? (
    <Banner
      tone="amber"
      title={t('common.failure.stale')}
      message={failureText(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  ) : (
    <OfflineBanner />
  );
}
