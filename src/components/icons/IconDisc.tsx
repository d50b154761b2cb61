import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, tint, type Tone } from '../../themes';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'green', size = 80 }: IconDiscProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint(colors[tone]) },
      ]}
    >
      <Icon icon={icon} tone={tone} size={size * 0.45} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
