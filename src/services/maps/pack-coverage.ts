import { PACK_FILE, type Point, type TilePack } from '@doorproof/domain';
import { toByteArray } from 'base64-js';
import { strFromU8 } from 'fflate';
import type { MapKit } from '../../platform';

/** Null when there is none or it can't be read, since a map still serves without streets. */
export async function readTilePack(kit: MapKit): Promise<TilePack | null> {
  try {
    const base64 = await kit.readPackFile(PACK_FILE);
    return base64
      ? (JSON.parse(strFromU8(toByteArray(base64))) as TilePack)
      : null;
  } catch {
    return null;
  }
}

export const covers = (
  { bounds: [west, south, east, north] }: TilePack,
  { lat, lon }: Point,
) => lat >= south && lat <= north && lon >= west && lon <= east;

/** Why the points lack streets around them, or null when they don't. */
export function coverageGap(pack: TilePack | null, points: Point[]) {
  if (!pack) return 'none';
  const outside = points.filter(point => !covers(pack, point)).length;
  if (outside === 0) return null;
  return outside === points.length ? 'outside' : 'partly';
}
