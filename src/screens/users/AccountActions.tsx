import type { User } from '@doorproof/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mail from 'lucide-react-native/icons/mail';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FormFailure, LinkButton } from '../../components';
import { useFailureText, useToast, type Failure } from '../../hooks';
import {
  useInviteAgainMutation,
  useUpdateUserMutation,
} from '../../redux/queries/user-queries';
import { LeaverDialog } from './LeaverDialog';
import { useOpenCases } from './useOpenCases';

interface AccountActionsProps {
  user: User;
  disabled: boolean;
  onDone: () => void;
}

export function AccountActions({
  user,
  disabled,
  onDone,
}: AccountActionsProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const failureText = useFailureText();
  const open = useOpenCases(user);
  const [inviteAgain, inviting] = useInviteAgainMutation();
  const [update, updating] = useUpdateUserMutation();
  const [step, setStep] = useState<'deactivate' | 'reassign'>();

  const params = { id: user.id };
  const held = disabled || inviting.isLoading || updating.isLoading;
  const failure = inviting.error ?? updating.error;

  async function finish(request: Promise<{ error?: Failure }>, done: string) {
    if (!(await request).error) {
      toast(done);
      onDone();
    }
  }

  return (
    <Column>
      {open.cases.length > 0 && (
        <LinkButton
          icon={ArrowRightLeft}
          label={t('users.reassign.action')}
          disabled={held}
          onPress={() => setStep('reassign')}
        />
      )}
      {user.active ? (
        <>
          <LinkButton
            icon={Mail}
            label={t('users.invite.again')}
            disabled={held}
            onPress={() =>
              finish(
                inviteAgain({ params }),
                t('users.invite.sent', { email: user.email }),
              )
            }
          />
          <LinkButton
            icon={UserX}
            tone="red"
            label={t('users.deactivate.action')}
            disabled={held}
            onPress={() => setStep('deactivate')}
          />
        </>
      ) : (
        <LinkButton
          icon={UserCheck}
          label={t('users.reactivate.action')}
          disabled={held}
          onPress={() =>
            finish(
              update({ params, body: { active: true } }),
              t('users.reactivate.done', { name: user.name }),
            )
          }
        />
      )}
      <FormFailure message={failure && failureText(failure)} />
      {step && (
        <LeaverDialog
          user={user}
          open={open}
          step={step}
          onDone={onDone}
          onClose={() => setStep(undefined)}
        />
      )}
    </Column>
  );
}
