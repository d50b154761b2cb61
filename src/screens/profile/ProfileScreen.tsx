import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Column,
  Divider,
  MenuRow,
  Screen,
  Text,
} from '../../components';
import { usePlatform, useTerms } from '../../hooks';
import { selectSession, useAppSelector } from '../../redux';
import type { TabProps } from '../../types/routes';
import { SettingsCard } from './SettingsCard';
import { useSignOut } from './useSignOut';

export function ProfileScreen({ navigation }: TabProps<'Profile'>) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { device } = usePlatform();
  const { user, organisation } = useAppSelector(selectSession);
  const signOut = useSignOut();
  if (!user || !organisation) {
    return null;
  }

  return (
    <Screen title={t('common.tabs.Profile')}>
      <Column align="center">
        <Avatar name={user.name} large />
      </Column>
      <Column gap="xs">
        <Text variant="subtitle" centred>
          {user.name}
        </Text>
        <Text variant="label" tone="green" centred>
          {terms(`role.${user.role}`)}
        </Text>
        <Text variant="small" tone="muted" centred>
          {organisation.name}
        </Text>
        <Text variant="small" tone="muted" centred>
          {user.email}
        </Text>
      </Column>
      {user.role === 'admin' && (
        <Card flush>
          <MenuRow
            icon={Users}
            label={t('users.title')}
            onPress={() => navigation.navigate('Users')}
          />
          <Divider />
          <MenuRow
            icon={ScrollText}
            label={t('users.activity.title')}
            onPress={() => navigation.navigate('Activity')}
          />
        </Card>
      )}
      <SettingsCard />
      <Card flush>
        <MenuRow
          icon={KeyRound}
          label={t(
            user.hasPassword
              ? 'profile.changePassword'
              : 'auth.newPassword.title',
          )}
          onPress={() => navigation.navigate('Password')}
        />
        <Divider />
        <MenuRow
          icon={LogOut}
          tone="red"
          label={t('profile.signOut')}
          onPress={signOut}
        />
      </Card>
      <Text variant="caption" tone="muted" centred>
        {t('profile.version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
