import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const THEMES: Record<'dark' | 'light', Theme> = {
  dark: { dark: true, colors: DARK_PALETTE },
  light: { dark: false, colors: LIGHT_PALETTE },
};
