import { LIMITS, type User } from '@doorproof/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  TableOrCards,
} from '../../components';
import { useDebounced, usePages, useWide } from '../../hooks';
import { useListUsersInfiniteQuery } from '../../redux/queries/user-queries';
import type { StackProps } from '../../types/routes';
import { InviteDialog } from './InviteDialog';
import { UserCard } from './UserCard';
import { useUserColumns } from './useUserColumns';

export function UsersScreen({ navigation }: StackProps<'Users'>) {
  const { t } = useTranslation();
  const wide = useWide();
  const columns = useUserColumns();
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const q = useDebounced(search.trim()) || undefined;
  const users = usePages(
    useListUsersInfiniteQuery({ query: { q, limit: LIMITS.page.usual } }),
    'users',
  );
  const open = ({ id }: User) => navigation.navigate('User', { userId: id });
  const invite = (
    <Button
      icon={UserPlus}
      compact={wide}
      label={t('users.invite.title')}
      onPress={() => setInviting(true)}
    />
  );

  return (
    <Screen
      title={t('users.title')}
      width="broad"
      scroll={false}
      actions={wide && invite}
      footer={!wide && invite}
    >
      <PagedList
        pages={users}
        toolbar={
          <SearchField
            label={t('users.search')}
            value={search}
            onChange={setSearch}
          />
        }
        empty={
          <EmptyState
            icon={SearchX}
            title={t('users.none.title')}
            message={t('users.none.message')}
          />
        }
      >
        <TableOrCards
          label={t('users.title')}
          pages={users}
          columns={columns}
          onOpen={open}
          renderCard={user => (
            <UserCard user={user} onPress={() => open(user)} />
          )}
        />
      </PagedList>
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
}
