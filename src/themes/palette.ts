const FILLS = {
  primary: '#62C268',
  // White on this green reaches a contrast of only 2.2.
  onPrimary: '#000000',
  danger: '#E53131',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const DARK_PALETTE = {
  ...FILLS,
  page: '#000000',
  card: '#272727',
  cardEdge: '#272727',
  quietCard: '#1C1C1C',
  input: '#222222',
  outline: '#7A7A7A',
  tabBar: '#111111',
  separator: '#444444',
  text: '#FFFFFF',
  muted: '#ADADAD',
  green: '#62C268',
  red: '#FF8080',
  amber: '#FFA500',
  blue: '#6CB6FF',
  violet: '#C9A7FF',
};
export type Palette = typeof DARK_PALETTE;

export const LIGHT_PALETTE: Palette = {
  ...FILLS,
  page: '#FFFFFF',
  card: '#FFFFFF',
  cardEdge: '#E0E0E0',
  quietCard: '#F6F6F6',
  input: '#F1F1F1',
  outline: '#858585',
  tabBar: '#F5F5F5',
  separator: '#E0E0E0',
  text: '#000000',
  muted: '#626262',
  green: '#256E2B',
  red: '#B82020',
  amber: '#8A5200',
  blue: '#0B5CAD',
  violet: '#6B3FB5',
};

/** The colours that text and icons may take. Each passes WCAG AA on its surfaces. */
export type Tone =
  | 'text'
  | 'muted'
  | 'green'
  | 'red'
  | 'amber'
  | 'blue'
  | 'violet'
  | 'onPrimary';

/** Charts are bright in both themes, since the light theme's text colours are hard to tell apart. */
export const CHART_COLORS: Record<Tone, string> = {
  ...DARK_PALETTE,
  red: FILLS.danger,
};

/** A tone's colour at 12%, as the ground for text in that tone. */
export const tint = (color: string): string => `${color}1F`;
