import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks';
import { RADIUS, SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Row } from '../layout';
import { Text } from '../text';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** A few options, all in view, so that choosing takes one tap. */
export function ChoiceChips<const Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <FieldFrame {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map(option => {
          const chosen = option.value === value;
          const tone = chosen ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                chosen
                  ? {
                      backgroundColor: colors.primary,
                      borderColor: colors.green,
                    }
                  : {
                      backgroundColor: colors.input,
                      borderColor: colors.outline,
                    },
              ]}
            >
              {option.icon && <Icon icon={option.icon} tone={tone} />}
              <Text variant="label" tone={tone}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.touch,
    minWidth: 64,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
