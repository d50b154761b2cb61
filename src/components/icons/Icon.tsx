import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks';
import { SIZE, type Tone } from '../../themes';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** Hidden from screen readers, since a word always stands beside it. */
export const Icon = memo(function DrawnIcon({
  icon: Drawing,
  tone = 'text',
  size = SIZE.icon,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
});
