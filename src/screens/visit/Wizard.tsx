import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../components';
import { useAttempt } from '../../components/visits';
import { useConfirm } from '../../hooks';
import { useField } from '../../redux';
import { STEP_VIEWS } from './steps';
import { useFromDraft } from './useFromDraft';
import { useSteps, type FrameProps } from './useSteps';
import { WizardFooter } from './WizardFooter';
import { WizardTop } from './WizardTop';

interface WizardProps {
  visitId: string;
  onLeave: () => void;
}

export function Wizard({ visitId, onLeave }: WizardProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { drafts, position, capture } = useField();
  const { attempt } = useAttempt();
  const steps = useSteps(visitId);
  const title = useFromDraft(visitId, draft => draft.case.customerName);
  const [unreadySubmits, setUnreadySubmits] = useState(0);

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
    if (agreed && (await attempt(drafts.discard(visitId)))) {
      onLeave();
    }
  }

  return (
    <Screen
      title={title}
      onBack={onLeave}
      actions={
        <IconButton
          icon={Trash}
          tone="muted"
          label={t('visit.discard.action')}
          onPress={discard}
        />
      }
      top={<WizardTop visitId={visitId} steps={steps} />}
      scroll={steps.current !== 'location'}
      scrollKey={`${steps.current} ${unreadySubmits}`}
      footer={
        <WizardFooter
          visitId={visitId}
          steps={steps}
          onUnready={() => setUnreadySubmits(unreadySubmits + 1)}
        />
      }
    >
      <CurrentStep visitId={visitId} steps={steps} />
    </Screen>
  );
}

function CurrentStep({ visitId, steps }: FrameProps) {
  const draft = useFromDraft(visitId, whole => whole);
  const Step = STEP_VIEWS[steps.current];
  return <Step draft={draft} steps={steps} />;
}
