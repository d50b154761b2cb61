import type { Point } from '@doorproof/domain';
import type { Db } from '../../db/database';
import { joinParts, placesAround, townOf } from './surroundings';

const AT_THE_DOOR_M = 25;

/** A readable address for a point, in one query. Null where the map has nothing near. */
export async function reverseGeocode(
  db: Db,
  point: Point,
): Promise<string | null> {
  const [around = {}] = await placesAround(db, [point]);
  const { building, landmark, street, locality } = around;
  const door =
    building && building.distanceM <= AT_THE_DOOR_M ? building : undefined;
  const address = joinParts([
    door?.label,
    !door?.name && street?.label,
    landmark && `near ${landmark.label}`,
    building?.locality ?? locality?.label,
    building?.town ?? townOf(around),
  ]);
  if (!address) return null;
  return `${address.replace(/^near/, 'Near')} ${building?.postcode ?? ''}`.trim();
}
