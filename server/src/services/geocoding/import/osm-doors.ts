import type { Point } from '@doorproof/domain';
import { compact } from 'es-toolkit';
import type { Tags } from '../../osm/osm-elements';
import { DOOR_BY_LOCALITY, rowOf } from '../places';
import { parseAddress, standardName } from '../text/parse-address';
import type { NewPlace } from './store-region';

export const ONLY_NUMBERS = /^([a-z]?\d{1,4}[a-z]?([ ,/-]+|$))+$/i;

const BUILDING = { kind: 'building', radiusM: 30, prominence: 1 } as const;
const ROW_OF_DOORS = { kind: 'street', radiusM: 200 } as const;

/** Some mappers give a house its number as its name. */
const numberOf = ({ building, name = '', ...tags }: Tags) =>
  tags['addr:housenumber'] ?? (building && ONLY_NUMBERS.test(name) && name);

/** A numbered building, filed under its street, in its row, and under its locality. */
export function doorsOf(tags: Tags, centre: Point): NewPlace[] {
  const number = numberOf(tags);
  if (!number) return [];
  const locality =
    tags['addr:place'] ?? tags['addr:neighbourhood'] ?? tags['addr:suburb'];
  const street = tags['addr:street'] ?? locality ?? '';
  const numbers = number.split(';');
  const label = compact([numbers.join(' & '), street]).join(', ');
  const post = {
    locality,
    town: tags['addr:city'],
    postcode: tags['addr:postcode'],
  };

  const doorNumbers = numbers.flatMap(
    each => parseAddress(`# ${each}`).doorNumbers,
  );
  return doorNumbers.flatMap(doorNumber => {
    const door = {
      ...BUILDING,
      ...centre,
      label,
      doorNumber,
      name: standardName(street),
    };
    const places: NewPlace[] = [
      { ...door, ...post, course: [centre] },
      {
        ...door,
        ...ROW_OF_DOORS,
        label: `Near ${label}`,
        doorNumber: rowOf(doorNumber),
      },
    ];
    if (locality && locality !== street) {
      places.push({
        ...door,
        name: standardName(locality),
        prominence: DOOR_BY_LOCALITY,
      });
    }
    return places;
  });
}
