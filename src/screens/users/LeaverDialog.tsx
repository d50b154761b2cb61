import { fields, type User } from '@doorproof/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Banner, Dialog, FormDropdown, FormFailure } from '../../components';
import { useCheckedForm, useExecutiveChoices, useToast } from '../../hooks';
import { useGetTodayQuery } from '../../redux/queries/case-queries';
import {
  useHandOverMutation,
  useUpdateUserMutation,
} from '../../redux/queries/user-queries';
import { OpenCaseList, type OpenCaseListProps } from './OpenCaseList';

export type LeaverStep = 'deactivate' | 'reassign';

interface LeaverDialogProps extends OpenCaseListProps {
  user: User;
  step: LeaverStep;
  onClose: () => void;
}

// Locking someone out must not have to wait until their cases find a taker.
const SCHEMAS = {
  deactivate: z.object({ assigneeId: fields.id.nullable() }),
  reassign: z.object({ assigneeId: fields.id.nullable().pipe(fields.id) }),
};

export function LeaverDialog({
  user,
  open,
  load,
  step,
  onClose,
}: LeaverDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { options } = useExecutiveChoices();
  const [update] = useUpdateUserMutation();
  const [handOver] = useHandOverMutation();
  const { id, name } = user;
  const deactivating = step === 'deactivate';
  const { data: today } = useGetTodayQuery({});
  const unsent =
    today?.executives.find(one => one.id === id)?.unsentVisits ?? 0;

  const form = useCheckedForm({
    schema: SCHEMAS[step],
    defaults: { assigneeId: null },
    async save({ assigneeId }) {
      if (deactivating) {
        const { error } = await update({
          params: { id },
          body: { active: false },
        });
        if (error) {
          return { error };
        }
      }
      return assigneeId
        ? handOver({
            leaverId: id,
            assigneeId,
            note: t('users.reassign.note', { name }),
          })
        : { data: 0 };
    },
    onSaved(count) {
      toast(t(`users.${step}.done`, { name, count }));
      onClose();
    },
  });

  return (
    <Dialog
      icon={deactivating ? UserX : ArrowRightLeft}
      danger={deactivating}
      title={t(`users.${step}.title`, { name })}
      message={t(`users.${step}.message`)}
      confirmLabel={t(`users.${step}.confirm`)}
      onConfirm={form.submit}
      busy={form.busy}
      onClose={onClose}
    >
      {unsent > 0 && (
        <Banner tone="amber" message={t('users.unsent', { count: unsent })} />
      )}
      <OpenCaseList open={open} load={load} />
      {open.items.length > 0 && (
        <FormDropdown
          control={form.control}
          name="assigneeId"
          label={t('users.reassign.to')}
          options={[
            ...(deactivating
              ? [{ value: null, label: t('users.reassign.later') }]
              : []),
            ...options.filter(({ value }) => value !== id),
          ]}
        />
      )}
      <FormFailure message={form.failure} />
    </Dialog>
  );
}
