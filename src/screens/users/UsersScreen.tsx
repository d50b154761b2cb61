import type { User } from '@doorproof/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  SearchField,
  Toolbar,
} from '../../components';
import { useDebounced, useWide } from '../../hooks';
import { useListUsersInfiniteQuery } from '../../redux/queries/user-queries';
import { EditUserDialog } from './EditUserDialog';
import { InviteDialog } from './InviteDialog';
import { UserCard } from './UserCard';

export function UsersScreen() {
  const { t } = useTranslation();
  const wide = useWide();
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const [edited, setEdited] = useState<User>();
  const users = useListUsersInfiniteQuery({
    query: { q: useDebounced(search.trim()) || undefined },
  });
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
      scroll={false}
      actions={wide && invite}
      footer={!wide && invite}
    >
      <Toolbar>
        <SearchField
          label={t('users.search')}
          value={search}
          onChange={setSearch}
        />
        {users.currentData && <OfflineBanner />}
      </Toolbar>
      <PagedList
        query={users}
        itemsOf={page => page.users}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('users.none.title')}
            message={t('users.none.message')}
          />
        }
      >
        {user => <UserCard user={user} onPress={() => setEdited(user)} />}
      </PagedList>
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
      {edited && (
        <EditUserDialog user={edited} onClose={() => setEdited(undefined)} />
      )}
    </Screen>
  );
}
