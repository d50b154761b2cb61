import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE, tint } from '../../themes';
import { Icon } from '../icons';
import { Text } from '../text';
import { KeyCap } from './KeyCap';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'outline' | 'danger';
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Lower, with smaller text, for cards and toolbars. */
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  /** What a screen reader says, when the label alone is not enough. */
  spokenLabel?: string;
  /** The key that also presses it. */
  shortcut?: string;
}

const TONES = { primary: 'onPrimary', outline: 'text', danger: 'red' } as const;

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  compact,
  grow,
  shortcut,
  spokenLabel = shortcut ? undefined : label,
}: ButtonProps) {
  const { colors } = useTheme();
  const tone = TONES[kind];
  const paint = {
    primary: { backgroundColor: colors.primary, borderColor: colors.primary },
    outline: { borderColor: colors.outline },
    danger: {
      backgroundColor: tint(colors.danger),
      borderColor: colors.danger,
    },
  }[kind];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      aria-keyshortcuts={shortcut}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        paint,
        compact && styles.compact,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centred>
        {label}
      </Text>
      {shortcut && <KeyCap name={shortcut.toUpperCase()} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  compact: { minHeight: SIZE.touch, paddingHorizontal: SPACE.lg },
  grow: { flexGrow: 1, flexShrink: 1 },
});
