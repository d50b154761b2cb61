import type { User } from '@doorproof/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mail from 'lucide-react-native/icons/mail';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, MenuRow } from '../../components';
import { useCaseSearch, useOutcomeToast } from '../../hooks';
import {
  useInviteAgainMutation,
  useUpdateUserMutation,
} from '../../redux/queries/user-queries';
import { openCasesOf } from '../../services/users/hand-over';
import { LeaverDialog, type LeaverStep } from './LeaverDialog';

interface AccountActionsProps {
  user: User;
}

export function AccountActions({ user }: AccountActionsProps) {
  const { t } = useTranslation();
  const tell = useOutcomeToast();
  const open = useCaseSearch(openCasesOf(user.id));
  const [inviteAgain, inviting] = useInviteAgainMutation();
  const [update, updating] = useUpdateUserMutation();
  const [step, setStep] = useState<LeaverStep>();
  const { id, name, email } = user;
  const count = open.items.length;
  const load = t(
    open.query.hasNextPage ? 'users.open.over' : 'users.open.count',
    { count },
  );

  const invite = async () =>
    tell(
      await inviteAgain({ params: { id } }),
      t('users.invite.sent', { email }),
    );
  const reactivate = async () =>
    tell(
      await update({ params: { id }, body: { active: true } }),
      t('users.reactivate.done', { name }),
    );

  return (
    <Card flush>
      {count > 0 && (
        <>
          <MenuRow
            icon={ArrowRightLeft}
            label={t('users.reassign.action')}
            detail={load}
            onPress={() => setStep('reassign')}
          />
          <Divider />
        </>
      )}
      {user.active ? (
        <>
          <MenuRow
            icon={Mail}
            label={t('users.invite.again')}
            disabled={inviting.isLoading}
            onPress={invite}
          />
          <Divider />
          <MenuRow
            icon={UserX}
            tone="red"
            label={t('users.deactivate.action')}
            onPress={() => setStep('deactivate')}
          />
        </>
      ) : (
        <MenuRow
          icon={UserCheck}
          label={t('users.reactivate.action')}
          disabled={updating.isLoading}
          onPress={reactivate}
        />
      )}
      {step && (
        <LeaverDialog
          user={user}
          open={open}
          load={load}
          step={step}
          onClose={() => setStep(undefined)}
        />
      )}
    </Card>
  );
}
