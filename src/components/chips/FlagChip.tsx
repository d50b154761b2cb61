import type { FlagCode } from '@doorproof/domain';
import Flag from 'lucide-react-native/icons/flag';
import { useTerms } from '../../hooks';
import { Chip } from './Chip';

interface FlagChipProps {
  code: FlagCode;
}

export function FlagChip({ code }: FlagChipProps) {
  const terms = useTerms();
  return <Chip icon={Flag} tone="amber" label={terms(`flag.${code}`)} />;
}
