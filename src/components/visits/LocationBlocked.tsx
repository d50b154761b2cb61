import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useField, type LocationBlocker } from '../../redux';
import { Banner } from '../feedback';

interface LocationBlockedProps {
  blocker: LocationBlocker;
}

export function LocationBlocked({ blocker }: LocationBlockedProps) {
  const { t } = useTranslation();
  const { position } = useField();
  return (
    <Banner
      tone="red"
      icon={LocateOff}
      title={t(`visit.location.blocked.${blocker}.title`)}
      message={t(`visit.location.blocked.${blocker}.message`)}
      action={{
        label: t(`visit.location.blocked.${blocker}.action`),
        onPress: position.openSettings,
      }}
    />
  );
}
