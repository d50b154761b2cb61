import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE, tint, type Tone } from '../../themes';
import { Icon } from '../icons';
import { Text } from '../text';

interface ChipProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function Chip({ icon, label, tone = 'muted' }: ChipProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.chip, { backgroundColor: tint(colors[tone]) }]}>
        <Icon icon={icon} tone={tone} size={SIZE.smallIcon} />
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip to its own width in a column, and centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.xs,
  },
});
