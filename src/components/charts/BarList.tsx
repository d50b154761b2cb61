import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../hooks';
import { CHART_COLORS, tint } from '../../themes';
import { CountButton } from './CountButton';
import type { Slice } from './slice';

interface BarListProps {
  slices: readonly Slice[];
}

const BAR = { height: 6, rx: 3 };

/** A bar for each count, in proportion to the largest. */
export function BarList({ slices }: BarListProps) {
  const { colors } = useTheme();
  const largest = Math.max(1, ...slices.map(({ count }) => count));
  return (
    <View>
      {slices.map(slice => (
        <CountButton
          key={slice.label}
          slice={slice}
          below={
            <Svg width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={tint(colors.muted)} />
              <Rect
                {...BAR}
                width={`${(100 * slice.count) / largest}%`}
                fill={CHART_COLORS[slice.tone]}
              />
            </Svg>
          }
        />
      ))}
    </View>
  );
}
