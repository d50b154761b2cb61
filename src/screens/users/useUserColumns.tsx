import type { User } from '@doorproof/domain';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../components';
import type { TableColumn } from '../../components/tables';
import { AccountChip, RoleChip, UserAvatar } from './UserMarks';

export function useUserColumns(): TableColumn<User>[] {
  const { t } = useTranslation();
  return [
    {
      title: t('users.name'),
      width: 180,
      grow: 1,
      cell: user => (
        <Row gap="md">
          <UserAvatar user={user} />
          <Text variant="label" numberOfLines={2}>
            {user.name}
          </Text>
        </Row>
      ),
    },
    { title: t('auth.email'), width: 160, grow: 1, cell: ({ email }) => email },
    {
      title: t('users.role'),
      width: 160,
      cell: user => <RoleChip user={user} />,
    },
    {
      title: t('desk.column.status'),
      width: 160,
      cell: user => <AccountChip user={user} />,
    },
  ];
}
