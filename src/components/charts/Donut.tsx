import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useNumbers, useTheme } from '../../hooks';
import { CHART_COLORS, RADIUS, SPACE, tint } from '../../themes';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { CountButton } from './CountButton';
import type { Slice } from './slice';

interface DonutProps {
  slices: readonly Slice[];
  /** Names the total in the middle. */
  caption: string;
}

const SIDE = 128;
const THICKNESS = 14;
const RING = { cx: SIDE / 2, cy: SIDE / 2, r: (SIDE - THICKNESS) / 2 };
const AROUND = 2 * Math.PI * RING.r;

const sumOf = (slices: readonly Slice[]) =>
  slices.reduce((sum, { count }) => sum + count, 0);

export function Donut({ slices, caption }: DonutProps) {
  const { colors } = useTheme();
  const numbers = useNumbers();
  const total = sumOf(slices);
  const lengthOf = (count: number) => (AROUND * count) / total;

  return (
    <Row wrap gap="xl" style={styles.centred}>
      <View style={[styles.ring, styles.centred]}>
        <Svg
          aria-hidden
          width={SIDE}
          height={SIDE}
          style={StyleSheet.absoluteFill}
        >
          <G
            fill="none"
            strokeWidth={THICKNESS}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          >
            <Circle {...RING} stroke={tint(colors.muted)} />
            {slices.map(
              ({ label, count, tone }, index) =>
                count > 0 && (
                  <Circle
                    key={label}
                    {...RING}
                    stroke={CHART_COLORS[tone]}
                    strokeDasharray={[lengthOf(count), AROUND]}
                    strokeDashoffset={-lengthOf(sumOf(slices.slice(0, index)))}
                  />
                ),
            )}
          </G>
        </Svg>
        <Text variant="heading" allowFontScaling={false}>
          {numbers.count(total)}
        </Text>
        <Text variant="caption" tone="muted" allowFontScaling={false}>
          {caption}
        </Text>
      </View>
      <Column basis={160}>
        {slices.map(slice => (
          <CountButton
            key={slice.label}
            slice={slice}
            before={
              <View
                style={[
                  styles.dot,
                  { backgroundColor: CHART_COLORS[slice.tone] },
                ]}
              />
            }
          />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  ring: { width: SIDE, height: SIDE },
  dot: { width: SPACE.md, height: SPACE.md, borderRadius: RADIUS.pill },
});
