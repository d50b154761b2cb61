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
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconDisc, Row, Text } from '../../components';
import type { TableColumn } from '../../components/tables';
import { useDates, useTerms } from '../../hooks';
import type { Tone } from '../../themes';

interface EntryProps {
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

function Deed({ activity, children }: PropsWithChildren<EntryProps>) {
  const sentence = useSentence(activity);
  return (
    <Row gap="md">
      <IconDisc {...LOOKS[activity.kind]} size={40} />
      <Column grow>
        <Text variant="label">{sentence}</Text>
        {children}
      </Column>
    </Row>
  );
}

function Particulars({ activity: { kind, details } }: EntryProps) {
  const dates = useDates();
  const { from, to, client, reference, address } = details;
  const period = kind === 'export' && from && to && dates.range(from, to);
  const known = [period, client, reference, address].filter(Boolean);
  return (
    known.length > 0 && (
      <Text variant="small" tone="muted">
        {known.join(' · ')}
      </Text>
    )
  );
}

export function ActivityCard({ activity }: EntryProps) {
  const dates = useDates();
  return (
    <Card>
      <Deed activity={activity}>
        <Particulars activity={activity} />
        <Text variant="caption" tone="muted">
          {dates.dateTime(activity.at)}
        </Text>
      </Deed>
    </Card>
  );
}

export function useActivityColumns(): TableColumn<Activity>[] {
  const { t } = useTranslation();
  const dates = useDates();
  return [
    {
      title: t('users.activity.what'),
      width: 280,
      grow: 2,
      cell: activity => <Deed activity={activity} />,
    },
    {
      title: t('users.activity.details'),
      width: 160,
      grow: 1,
      cell: activity => <Particulars activity={activity} />,
    },
    {
      title: t('users.activity.when'),
      width: 190,
      cell: ({ at }) => dates.dateTime(at),
    },
  ];
}
