/** The app's light theme, which suits paper. */
export const INK = {
  text: '#000000',
  muted: '#626262',
  rule: '#D0D0D0',
  quiet: '#F6F6F6',
  paper: '#FFFFFF',
  green: '#256E2B',
  red: '#B82020',
  amber: '#8A5200',
  blue: '#0B5CAD',
} as const;

export interface TextStyle {
  size: number;
  bold?: boolean;
  color?: string;
}

export const TEXT = {
  outcome: { size: 26, bold: true },
  title: { size: 15, bold: true },
  heading: { size: 11, bold: true },
  strong: { size: 9.5, bold: true },
  body: { size: 9.5 },
  label: { size: 7.5, color: INK.muted },
  fine: { size: 6.5, color: INK.muted },
} satisfies Record<string, TextStyle>;

/** In points, from the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What an A4 page's margins and footer leave. */
export const BODY: Box = { x: 44, y: 44, width: 507, height: 742 };

export const GUTTER = 16;
