import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks';
import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
}

/** Shows only while there is no connection. */
export function OfflineBanner({ message }: OfflineBannerProps) {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner
      tone="amber"
      icon={WifiOff}
      message={message ?? t('common.offline.banner')}
    />
  );
}
