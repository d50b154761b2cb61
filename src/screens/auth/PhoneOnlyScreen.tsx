import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useRuntime } from '../../redux';

export function PhoneOnlyScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <Screen>
      <EmptyState
        icon={Smartphone}
        title={t('auth.phoneOnly.title')}
        message={t('auth.phoneOnly.message')}
        action={{ label: t('profile.signOut'), onPress: session.signOut }}
      />
    </Screen>
  );
}
