import { StyleSheet, View } from 'react-native';
import { usePlatform, useTheme } from '../../hooks';
import { RADIUS, SPACE, type Tone } from '../../themes';
import { Text } from '../text';

interface KeyCapProps {
  name: string;
  tone?: Tone;
}

/** Names a shortcut, on a device that has a keyboard. */
export function KeyCap({ name, tone = 'muted' }: KeyCapProps) {
  const { colors } = useTheme();
  return usePlatform().desk ? (
    <View aria-hidden style={[styles.cap, { borderColor: colors[tone] }]}>
      <Text variant="caption" tone={tone}>
        {name}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  cap: {
    minWidth: SPACE.xl,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.xs,
    borderWidth: 1,
  },
});
