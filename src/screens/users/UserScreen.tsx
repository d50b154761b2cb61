import { ROUTES, type User } from '@doorproof/domain';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  FormFailure,
  FormText,
  Loaded,
  LoadingState,
  OfflineBanner,
  Screen,
} from '../../components';
import {
  useCheckedForm,
  useLeaveGuard,
  useStaff,
  useTerms,
  useToast,
} from '../../hooks';
import { useUpdateUserMutation } from '../../redux/queries/user-queries';
import type { StackProps } from '../../types/routes';
import { AccountActions } from './AccountActions';
import { RoleField } from './RoleField';
import { UserCard } from './UserCard';

export function UserScreen({ route }: StackProps<'User'>) {
  const { t } = useTranslation();
  const terms = useTerms();
  const { query, items } = useStaff();
  const user = items.find(({ id }) => id === route.params.userId);

  return user ? (
    <UserForm key={user.id} user={user} />
  ) : (
    <Screen title={t('users.title')}>
      <Loaded query={query}>
        {() =>
          query.isFetching ? (
            <LoadingState />
          ) : (
            <Banner tone="amber" message={terms('error.not_found')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function UserForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [update] = useUpdateUserMutation();
  const form = useCheckedForm({
    schema: ROUTES.updateUser.body,
    defaults: { name: user.name, role: user.role },
    save: body => update({ params: { id: user.id }, body }),
    onSaved({ name, role }): void {
      toast(t('users.saved', { name }));
      form.reset({ name, role });
    },
  });
  useLeaveGuard(form.unsaved);

  return (
    <Screen
      title={user.name}
      footer={
        form.unsaved && (
          <Button
            label={t('common.save')}
            busy={form.busy}
            onPress={form.submit}
          />
        )
      }
    >
      <OfflineBanner />
      <UserCard user={user} />
      <FormText
        control={form.control}
        name="name"
        label={t('users.name')}
        icon={UserIcon}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <RoleField control={form.control} name="role" />
      <FormFailure message={form.failure} />
      <AccountActions user={user} />
    </Screen>
  );
}
