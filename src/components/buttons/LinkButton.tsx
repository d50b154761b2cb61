import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE, type Tone } from '../../themes';
import { Icon } from '../icons';
import { Text } from '../text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface LinkButtonProps extends Action {
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  centred?: boolean;
}

export const LinkButton = memo(function Link({
  label,
  onPress,
  icon,
  tone = 'green',
  disabled,
  centred,
}: LinkButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.link, centred && styles.centred]}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <Text variant="label" tone={tone} centred={centred}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  centred: { justifyContent: 'center' },
});
