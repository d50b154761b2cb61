import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, tint, type Tone } from '../../themes';
import { Text } from '../text';

interface AvatarProps {
  name: string;
  tone?: Tone;
  /** With a ring, as on Profile. */
  large?: boolean;
}

function initialsOf(name: string): string {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return [first, others.at(-1)].join('').toUpperCase();
}

export function Avatar({ name, tone = 'green', large }: AvatarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        large && styles.large,
        { backgroundColor: tint(colors[tone]), borderColor: colors.primary },
      ]}
    >
      <Text
        variant={large ? 'title' : 'label'}
        tone={tone}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  large: { width: 96, height: 96, borderWidth: 4 },
});
