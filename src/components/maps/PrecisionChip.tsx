import { isApproximate, type PinPrecision } from '@doorproof/domain';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTerms } from '../../hooks';
import { Chip } from '../chips';

interface PrecisionChipProps {
  precision: PinPrecision;
}

export function PrecisionChip({ precision }: PrecisionChipProps) {
  const label = useTerms()(`precision.${precision}`);
  return isApproximate(precision) ? (
    <Chip icon={CircleDashed} tone="amber" label={label} />
  ) : (
    <Chip icon={MapPin} tone="green" label={label} />
  );
}
