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
      // Series that are three, five or eight apart come near in hue, so the shade alternates too.
      const shade = (series + Math.floor(series / 8)) % 2;
      const lightness = LIGHTNESS[dark ? 'dark' : 'light'][shade];
      return `hsl(${hue}, 72%, ${lightness}%)`;
    },
    [dark],
  );
}
