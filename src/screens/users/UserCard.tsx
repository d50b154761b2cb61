import type { Role, User } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Chip, Column, Row, Text } from '../../components';
import { useTerms, useWide } from '../../hooks';
import { SPACE, type Tone } from '../../themes';

interface UserCardProps {
  user: User;
  onPress: () => void;
}

const ROLE_LOOKS: Record<Role, { icon: LucideIcon; tone: Tone }> = {
  executive: { icon: MapPin, tone: 'green' },
  supervisor: { icon: ClipboardCheck, tone: 'blue' },
  admin: { icon: Shield, tone: 'violet' },
};

export function UserCard({ user, onPress }: UserCardProps) {
  const { t } = useTranslation();
  const terms = useTerms();
  const wide = useWide();
  const tone = user.active ? ROLE_LOOKS[user.role].tone : 'muted';
  const chips = (
    <Row wrap>
      <Chip
        icon={ROLE_LOOKS[user.role].icon}
        tone={tone}
        label={terms(`role.${user.role}`)}
      />
      {!user.active && (
        <Chip icon={UserX} tone="red" label={t('users.deactivated')} />
      )}
      {user.active && !user.hasPassword && (
        <Chip icon={Mail} tone="amber" label={t('users.noPassword')} />
      )}
    </Row>
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <Avatar name={user.name} tone={tone} />
      <Column grow gap="xs">
        <Column>
          <Text variant="strong" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        {!wide && chips}
      </Column>
      {wide && chips}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
});
