import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components';
import { useAttempt } from '../../components/visits';
import { useConfirm } from '../../hooks';
import { useField } from '../../redux';
import type { Visit } from '../../services';
import { STEP_VIEWS } from './steps';
import { useSteps } from './useSteps';
import { WizardFooter } from './WizardFooter';
import { WizardTop } from './WizardTop';

interface WizardProps {
  draft: Visit;
  onLeave: () => void;
}

export function Wizard({ draft, onLeave }: WizardProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts, position, capture } = useField();
  const { attempt } = useAttempt();
  const steps = useSteps(draft);
  const [unreadySubmits, setUnreadySubmits] = useState(0);
  const Step = STEP_VIEWS[draft.step];

  // The GPS warms up from the first step, and a capture carries on behind the later ones.
  useEffect(() => void position.askPermission(), [position]);
  useEffect(() => position.follow(), [position]);
  useEffect(() => capture.cancel, [capture]);

  async function discard() {
    const agreed = await confirm({
      icon: Trash,
      title: t('visit.discard.title'),
      message: t('visit.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('visit.discard.keep'),
      danger: true,
    });
    if (agreed && (await attempt(drafts.discard(draft.id)))) {
      onLeave();
    }
  }

  return (
    <Screen
      title={draft.case.customerName}
      onBack={onLeave}
      actions={
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('visit.discard.action')}
          onPress={discard}
        />
      }
      top={<WizardTop draft={draft} steps={steps} />}
      scroll={draft.step !== 'location'}
      scrollKey={`${draft.step} ${unreadySubmits}`}
      footer={
        <WizardFooter
          draft={draft}
          steps={steps}
          onUnready={() => setUnreadySubmits(unreadySubmits + 1)}
        />
      }
    >
      <Step draft={draft} steps={steps} />
    </Screen>
  );
}
