import type { Point, TilePack } from '@doorproof/domain';

// What the app and the map page say to each other, as JSON.

export type Glyph = 'ring' | 'clock' | 'return' | 'tick' | 'cross' | 'door';

/** One of many, which can be pressed. */
export interface PagePin extends Point {
  id: string;
  label: string;
  color: string;
  glyph: Glyph;
}

/** One of a few, never clustered. Without a glyph it is a dot. */
export interface Mark extends Point {
  label: string;
  color: string;
  glyph?: Glyph;
  /** Shows the label beside it. */
  captioned?: boolean;
  draggable?: boolean;
}

export interface Circle extends Point {
  radiusM: number;
  color: string;
  dashed?: boolean;
}

export interface Overlay {
  marks: Mark[];
  circles: Circle[];
  /** Joined by a dotted line. */
  link?: [Point, Point];
}

export interface PageSetup {
  pack: TilePack | null;
  dark: boolean;
  language: string;
  /** No panning or zooming. */
  still: boolean;
  /** The height that a docked panel covers. */
  bottomInset: number;
  /** With "{count}" where the number goes. */
  clusterLabel: string;
}

/** Everything that must be in view. With nothing, the whole pack is. */
export type Focus = (Point & { radiusM?: number })[];

export type ToPage =
  | { type: 'setup'; setup: PageSetup }
  | { type: 'pins'; pins: PagePin[]; dots: boolean }
  | { type: 'select'; id: string | null }
  | { type: 'overlay'; overlay: Overlay }
  | { type: 'focus'; focus: Focus }
  | { type: 'zoom'; by: number }
  | { type: 'tile'; key: string; base64: string | null };

export type FromPage =
  | { type: 'ready' }
  | { type: 'tile'; key: string }
  | { type: 'pinPressed'; id: string }
  /** The map was tapped, or a mark was dropped. */
  | { type: 'pointed'; point: Point };
