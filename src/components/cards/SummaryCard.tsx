import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE, type Tone } from '../../themes';
import { Touchable } from '../buttons';
import { Text } from '../text';
import { Card } from './Card';

interface Figure {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => unknown;
}

interface SummaryCardProps {
  figures: readonly Figure[];
}

export function SummaryCard({ figures }: SummaryCardProps) {
  return (
    <Card flush style={styles.card}>
      {figures.map(({ label, value, tone = 'green', onPress }) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            {...(onPress ? { onPress: () => onPress() } : { role: 'group' })}
            style={styles.figure}
          >
            <Text variant="caption" tone="muted" centred>
              {label}
            </Text>
            <Text variant="title" tone={tone} centred>
              {value}
            </Text>
          </Cell>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  figure: {
    // The label is read first, and drawn below.
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexGrow: 1,
    minWidth: SIZE.touch,
    maxWidth: '100%',
    padding: SPACE.sm,
  },
});
