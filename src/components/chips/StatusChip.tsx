import type { CaseStatus } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTerms } from '../../hooks';
import { STATUS_TONES } from '../../themes';
import { Chip } from './Chip';

interface StatusChipProps {
  status: CaseStatus;
}

const ICONS: Record<CaseStatus, LucideIcon> = {
  assigned: ClipboardList,
  in_progress: Hourglass,
  pending_sync: CloudUpload,
  submitted: Send,
  referred_back: Undo,
  approved: BadgeCheck,
  rejected: CircleX,
  cancelled: Ban,
};

export const StatusChip = memo(function DrawnStatus({
  status,
}: StatusChipProps) {
  const terms = useTerms();
  return (
    <Chip
      icon={ICONS[status]}
      tone={STATUS_TONES[status]}
      label={terms(`status.${status}`)}
    />
  );
});
