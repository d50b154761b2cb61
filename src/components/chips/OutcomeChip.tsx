import type { Outcome } from '@doorproof/domain';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useTerms } from '../../hooks';
import { OUTCOME_TONES } from '../../themes';
import { Chip } from './Chip';

interface OutcomeChipProps {
  outcome: Outcome;
}

export const OUTCOME_ICONS: Record<Outcome, LucideIcon> = {
  positive: ThumbsUp,
  negative: ThumbsDown,
  untraceable: SearchX,
};

export function OutcomeChip({ outcome }: OutcomeChipProps) {
  const terms = useTerms();
  return (
    <Chip
      icon={OUTCOME_ICONS[outcome]}
      tone={OUTCOME_TONES[outcome]}
      label={terms(`outcome.${outcome}`)}
    />
  );
}
