import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../themes';
import { Text } from '../text';

interface DetailRowProps {
  label: string;
  /** A row with no value and no children is left out. */
  value?: string | null;
  tone?: Tone;
  children?: ReactNode;
}

/** The value stands beside its label, and drops below it when it is long. */
export function DetailRow({ label, value, tone, children }: DetailRowProps) {
  if (!value && !children) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {value ? (
        <Text selectable variant="label" tone={tone}>
          {value}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.lg,
  },
});
