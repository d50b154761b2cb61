import { useCallback } from 'react';
import { useTheme } from '../../hooks';

const BRAND_HUE = 124;
const GOLDEN_ANGLE = 137.5;

const LIGHTNESS = { dark: [58, 74], light: [32, 47] };

/** A colour for each of any number of series. Those near in number are far apart in hue. */
export function useSeriesColor(): (series: number) => string {
  const { dark } = useTheme();
  return useCallback(
    series => {
      const hue = Math.round(BRAND_HUE + series * GOLDEN_ANGLE) % 360;
      // The hues start to come round again after eight.
      const lightness =
        LIGHTNESS[dark ? 'dark' : 'light'][Math.floor(series / 8) % 2];
      return `hsl(${hue}, 72%, ${lightness}%)`;
    },
    [dark],
  );
}
