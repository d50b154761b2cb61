import { ROUTES, type User } from '@doorproof/domain';
import UserIcon from 'lucide-react-native/icons/user';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { Dialog, FormChoice, FormFailure, FormText } from '../../components';
import { useCheckedForm, useToast } from '../../hooks';
import { useUpdateUserMutation } from '../../redux/queries/user-queries';
import { AccountActions } from './AccountActions';
import { useRoleChoices } from './useRoleChoices';

interface EditUserDialogProps {
  user: User;
  onClose: () => void;
}

export function EditUserDialog({ user, onClose }: EditUserDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const roles = useRoleChoices();
  const [update] = useUpdateUserMutation();
  const form = useCheckedForm({
    schema: ROUTES.updateUser.body,
    defaults: { name: user.name, role: user.role },
    save: body => update({ params: { id: user.id }, body }),
    onSaved({ name }) {
      toast(t('users.saved', { name }));
      onClose();
    },
  });

  return (
    <Dialog
      icon={UserPen}
      title={user.name}
      message={user.email}
      confirmLabel={form.unsaved ? t('common.save') : undefined}
      onConfirm={form.unsaved ? form.submit : undefined}
      busy={form.busy}
      unsaved={form.unsaved}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('users.name')}
        icon={UserIcon}
        autoCapitalize="words"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <FormChoice
        control={form.control}
        name="role"
        label={t('users.role')}
        options={roles}
      />
      <FormFailure message={form.failure} />
      <AccountActions user={user} disabled={form.unsaved} onDone={onClose} />
    </Dialog>
  );
}
