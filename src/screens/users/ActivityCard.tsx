import { EXPORT_KINDS, ROLES, type Activity } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, IconDisc, Text } from '../../components';
import { useDates, useTerms } from '../../hooks';
import { SPACE, type Tone } from '../../themes';

interface ActivityCardProps {
  activity: Activity;
}

const LOOKS: Record<Activity['kind'], { icon: LucideIcon; tone: Tone }> = {
  sign_in: { icon: LogIn, tone: 'muted' },
  password_set: { icon: KeyRound, tone: 'muted' },
  invited: { icon: UserPlus, tone: 'green' },
  role_changed: { icon: UserPen, tone: 'violet' },
  deactivated: { icon: UserX, tone: 'red' },
  reactivated: { icon: UserCheck, tone: 'green' },
  rooted_device: { icon: ShieldAlert, tone: 'amber' },
  export: { icon: Download, tone: 'blue' },
};

function useSentence({
  kind,
  actorName,
  subjectName,
  details,
}: Activity): string {
  const { t } = useTranslation();
  const terms = useTerms();
  const actor = actorName ?? t('users.activity.operator');
  const file = EXPORT_KINDS.find(known => known === details.file);
  const role = ROLES.find(known => known === (details.role ?? details.to));
  return file
    ? t(`users.activity.exported.${file}`, { actor })
    : t(`users.activity.did.${kind}`, {
        actor,
        subject: subjectName,
        role: role && terms(`role.${role}`),
      });
}

export function ActivityCard({ activity }: ActivityCardProps) {
  const dates = useDates();
  const sentence = useSentence(activity);
  const { from, to, client, reference, address } = activity.details;
  const period =
    activity.kind === 'export' && from && to && dates.range(from, to);
  const particulars = [period, client, reference, address]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <IconDisc {...LOOKS[activity.kind]} size={40} />
      <Column grow>
        <Text variant="label">{sentence}</Text>
        {particulars !== '' && (
          <Text variant="small" tone="muted">
            {particulars}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          {dates.dateTime(activity.at)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
});
