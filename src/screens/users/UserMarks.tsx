import type { Role, User } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Avatar, Chip } from '../../components';
import { useTerms } from '../../hooks';
import type { Tone } from '../../themes';

interface MarkProps {
  user: User;
}

const ROLE_LOOKS: Record<Role, { icon: LucideIcon; tone: Tone }> = {
  executive: { icon: MapPin, tone: 'green' },
  supervisor: { icon: ClipboardCheck, tone: 'blue' },
  admin: { icon: Shield, tone: 'violet' },
};

const toneOf = ({ active, role }: User) =>
  active ? ROLE_LOOKS[role].tone : 'muted';

export function UserAvatar({ user }: MarkProps) {
  return <Avatar name={user.name} tone={toneOf(user)} />;
}

export function RoleChip({ user }: MarkProps) {
  const terms = useTerms();
  return (
    <Chip
      icon={ROLE_LOOKS[user.role].icon}
      tone={toneOf(user)}
      label={terms(`role.${user.role}`)}
    />
  );
}

export function AccountChip({ user }: MarkProps) {
  const { t } = useTranslation();
  if (!user.active) {
    return <Chip icon={UserX} tone="red" label={t('users.deactivated')} />;
  }
  return user.hasPassword ? (
    <Chip icon={Check} label={t('users.active')} />
  ) : (
    <Chip icon={Mail} tone="amber" label={t('users.noPassword')} />
  );
}
