import type { User } from '@doorproof/domain';
import { Card, Column, Row, Text } from '../../components';
import { AccountChip, RoleChip, UserAvatar } from './UserMarks';

interface UserCardProps {
  user: User;
  onPress?: () => void;
}

export function UserCard({ user, onPress }: UserCardProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <UserAvatar user={user} />
        <Column grow gap="xs">
          <Column>
            <Text variant="strong">{user.name}</Text>
            <Text variant="small" tone="muted">
              {user.email}
            </Text>
          </Column>
          <Row wrap gap="xs">
            <RoleChip user={user} />
            <AccountChip user={user} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
