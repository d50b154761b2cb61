import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, type Tone } from '../../themes';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  tone = 'green',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.separator }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
});
