import type { Point } from '../model/place';

/** A point in Web Mercator, measured in tiles: the whole parts name the tile that holds it. */
export function tilePosition({ lat, lon }: Point, zoom: number) {
  const tiles = 2 ** zoom;
  const stretched = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: tiles * (lon / 360 + 0.5),
    y: tiles * (0.5 - stretched / (2 * Math.PI)),
  };
}

export const tileKey = (zoom: number, x: number, y: number): string =>
  `${zoom}/${Math.floor(x)}/${Math.floor(y)}`;
