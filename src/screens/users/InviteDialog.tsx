import { ROUTES } from '@doorproof/domain';
import UserIcon from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Dialog, EMAIL_INPUT, FormFailure, FormText } from '../../components';
import { useCheckedForm, useToast } from '../../hooks';
import { useInviteUserMutation } from '../../redux/queries/user-queries';
import { RoleField } from './RoleField';

interface InviteDialogProps {
  onClose: () => void;
}

export function InviteDialog({ onClose }: InviteDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [invite] = useInviteUserMutation();
  const form = useCheckedForm({
    schema: ROUTES.inviteUser.body,
    defaults: { name: '', email: '', role: 'executive' },
    save: body => invite({ body }),
    onSaved({ email }) {
      toast(t('users.invite.sent', { email }));
      onClose();
    },
  });

  return (
    <Dialog
      icon={UserPlus}
      title={t('users.invite.title')}
      message={t('users.invite.message')}
      confirmLabel={t('users.invite.send')}
      onConfirm={form.submit}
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
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormText
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT}
        autoComplete="off"
      />
      <RoleField control={form.control} name="role" />
      <FormFailure message={form.failure} />
    </Dialog>
  );
}
