import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, StatusChip } from '../../components';
import { Delivery, useOutboxItem, VisitSummary } from '../../components/visits';
import type { Visit } from '../../services';
import { STATUS_TONES } from '../../themes';

interface VisitEndedProps {
  visit: Visit;
  onDone: () => void;
}

const RECEIPTS = {
  queued: { icon: CloudUpload, status: 'pending_sync' },
  sent: { icon: CircleCheck, status: 'submitted' },
} as const;

/** Takes the wizard's place once the draft is submitted, or its case is taken away. */
export function VisitEnded({ visit, onDone }: VisitEndedProps) {
  const { t } = useTranslation();
  const outgoing = useOutboxItem(visit);
  const stuck = outgoing?.refused || outgoing?.state === 'failed';
  const stage = outgoing ? 'queued' : 'sent';
  const { icon, status } = RECEIPTS[stage];

  return (
    <Screen
      title={visit.case.reference}
      footer={<Button label={t('visit.ended.toCases')} onPress={onDone} />}
    >
      {!stuck && (
        <EmptyState
          icon={icon}
          tone={STATUS_TONES[status]}
          title={t(`visit.ended.${stage}Title`)}
          message={t(`visit.ended.${stage}Message`)}
        >
          <StatusChip status={status} />
        </EmptyState>
      )}
      {outgoing && <Delivery item={outgoing} />}
      {stuck && <VisitSummary visit={visit} />}
    </Screen>
  );
}
