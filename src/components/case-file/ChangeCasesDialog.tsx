import { ROUTES, type ApiReply } from '@doorproof/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckedForm, useDates, useKeys, useToast } from '../../hooks';
import { useChangeCasesMutation } from '../../redux/queries/case-queries';
import { Dialog } from '../dialogs';
import { FormDate, FormFailure, FormText } from '../forms';
import { AssigneeField } from './AssigneeField';

/** To the server, withdrawing is cancelling a case that has been started. */
export const CASE_CHANGES = {
  reassign: { action: 'reassign', icon: UserRoundCog },
  moveDueDate: { action: 'move_due_date', icon: CalendarClock },
  cancel: { action: 'cancel', icon: Ban },
  withdraw: { action: 'cancel', icon: Ban },
} as const;
export type CaseChange = keyof typeof CASE_CHANGES;

interface ChangeCasesDialogProps {
  change: CaseChange;
  caseIds: string[];
  onChanged?: () => void;
  onClose: () => void;
}

export function ChangeCasesDialog({
  change,
  caseIds,
  onChanged,
  onClose,
}: ChangeCasesDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const dates = useDates();
  const [changeCases] = useChangeCasesMutation();
  const { action, icon } = CASE_CHANGES[change];
  // The form keeps the cases that it opened with, though a refresh may change the list behind it.
  const [count] = useState(caseIds.length);

  function report({ cases, skippedIds }: ApiReply<'changeCases'>) {
    if (skippedIds.length === 0) {
      toast(t(`desk.change.${change}.done`, { count }));
    } else {
      toast(
        t('desk.change.skipped', {
          changed: cases.length,
          count: skippedIds.length,
        }),
        'failed',
      );
    }
    onClose();
    onChanged?.();
  }

  const form = useCheckedForm({
    schema: ROUTES.changeCases.body,
    defaults: {
      action,
      caseIds,
      assigneeId: '',
      note: '',
      dueDate: dates.fromToday(1),
    },
    save: body => changeCases({ body }),
    onSaved: report,
  });
  const { control } = form;
  useKeys({ 'command+enter': form.submit }, 'dialog');

  return (
    <Dialog
      icon={icon}
      danger={action === 'cancel'}
      title={t(`desk.change.${change}.title`, { count })}
      message={t(`desk.change.${change}.message`)}
      confirmLabel={t(`desk.change.${change}.confirm`, { count })}
      cancelLabel={t('desk.change.leave')}
      busy={form.busy}
      unsaved={Boolean(form.watch('note'))}
      onConfirm={form.submit}
      onClose={onClose}
    >
      {action === 'reassign' && (
        <AssigneeField control={control} name="assigneeId" />
      )}
      {action === 'move_due_date' ? (
        <FormDate
          control={control}
          name="dueDate"
          label={t('field.dueDate')}
          min={dates.today}
        />
      ) : (
        <FormText
          control={control}
          name="note"
          label={t('review.decision.note')}
          autoComplete="off"
          multiline
        />
      )}
      <FormFailure
        message={form.failure ?? form.formState.errors.caseIds?.message}
      />
    </Dialog>
  );
}
