import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, type Tone } from '../../themes';
import { Icon } from '../icons';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  tone?: Tone;
  /** On a disc, so that it shows over a map or a photo. */
  raised?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  tone = 'text',
  raised,
  busy,
  disabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.target,
        raised && [
          styles.raised,
          { backgroundColor: colors.card, borderColor: colors.separator },
        ],
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon icon={icon} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  raised: { borderWidth: 1 },
});
