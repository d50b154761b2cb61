export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
} as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { xs: 4, sm: 10, md: 14, lg: 18, pill: 999 } as const;

export const SIZE = {
  touch: 48,
  header: 50,
  menuRow: 52,
  button: 55,
  input: 56,
  tabBar: 60,
  icon: 20,
  smallIcon: 14,
} as const;

export const WIDTH = {
  dialog: 340,
  narrow: 440,
  readable: 760,
  /** From here the tabs become a side rail, and lists become tables. */
  wide: 900,
  broad: 1200,
  rail: 220,
} as const;
