import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Text } from '../text';
import type { FieldProps } from './FieldFrame';

interface CheckboxProps extends Pick<FieldProps, 'label' | 'labelHidden'> {
  value: boolean | 'mixed';
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  labelHidden,
  value,
  onChange,
  disabled,
}: CheckboxProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(value !== true)}
      style={[styles.target, labelHidden && styles.alone]}
    >
      <View
        style={[
          styles.box,
          value
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.outline },
        ]}
      >
        {value && (
          <Icon
            icon={value === 'mixed' ? Minus : Check}
            tone="onPrimary"
            size={16}
          />
        )}
      </View>
      {!labelHidden && <Text>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  alone: { justifyContent: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xs,
    borderWidth: 2,
  },
});
