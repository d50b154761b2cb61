import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme, useWide } from '../../hooks';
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

interface ChoiceChipsProps<Value> extends ChoiceProps<Value> {
  /** Scrolls sideways instead of wrapping. */
  oneLine?: boolean;
}

/** A few options, all in view, so that choosing takes one tap. */
export function ChoiceChips<const Value>({
  options,
  value,
  onChange,
  oneLine,
  ...field
}: ChoiceChipsProps<Value>) {
  const { colors } = useTheme();
  const justified = !useWide() && !oneLine;
  const chips = (
    <Row wrap={!oneLine} role="radiogroup" aria-label={field.label}>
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
              justified && styles.justified,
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
            <Text variant="label" tone={tone} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );

  return (
    <FieldFrame {...field}>
      {oneLine ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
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
  // On a phone they pack as tightly as they can, then spread to fill each row.
  justified: { flexGrow: 1, minWidth: SIZE.touch, paddingHorizontal: SPACE.sm },
});
