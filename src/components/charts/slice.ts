import type { Tone } from '../../themes';

/** One count in a chart. */
export interface Slice {
  label: string;
  count: number;
  tone: Tone;
  onPress: () => void;
}
