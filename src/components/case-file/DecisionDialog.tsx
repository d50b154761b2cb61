import { ROUTES, TRANSITIONS, type Decision } from '@doorproof/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useCheckedForm, useKeys, usePlatform } from '../../hooks';
import { STATUS_TONES } from '../../themes';
import { Dialog } from '../dialogs';
import { Banner } from '../feedback';
import { FormFailure, FormText } from '../forms';
import type { Review, useDecision } from './useDecision';

interface DecisionDialogProps extends Review {
  decision: Decision;
  decide: ReturnType<typeof useDecision>['decide'];
  onClose: () => void;
}

const ICONS = { approve: BadgeCheck, reject: CircleX, refer_back: Undo };

export function DecisionDialog({
  item,
  visit,
  decision,
  decide,
  onClose,
}: DecisionDialogProps) {
  const { t } = useTranslation();
  const { desk } = usePlatform();
  const approving = decision === 'approve';
  const form = useCheckedForm({
    schema: ROUTES.reviewCase.body,
    defaults: { decision, note: '' },
    save: decide,
    onSaved: onClose,
  });
  useKeys({ 'command+enter': form.submit }, 'dialog');

  return (
    <Dialog
      icon={ICONS[decision]}
      tone={STATUS_TONES[TRANSITIONS[decision].to]}
      danger={decision === 'reject'}
      title={t(`review.decision.${decision}.title`, {
        name: item.customerName,
      })}
      message={t(`review.decision.${decision}.message`, {
        executive: item.assigneeName,
      })}
      confirmLabel={t(`review.decision.${decision}.confirm`)}
      busy={form.busy}
      unsaved={form.unsaved}
      onConfirm={form.submit}
      onClose={onClose}
    >
      {approving && visit.checksPending && (
        <Banner tone="amber" message={t('review.decision.approve.pending')} />
      )}
      {approving && visit.flags.length > 0 && (
        <Banner
          tone="amber"
          message={t('review.decision.approve.flagged', {
            count: visit.flags.length,
          })}
        />
      )}
      <FormText
        control={form.control}
        name="note"
        label={t('review.decision.note')}
        hint={desk && t('review.decision.sendKey')}
        optional={approving}
        autoFocus={!approving || desk !== undefined}
        autoComplete="off"
        multiline
      />
      <FormFailure message={form.failure} />
    </Dialog>
  );
}
