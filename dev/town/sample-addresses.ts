import { haversineM, type VisitType } from '@doorproof/domain';
import { seededChance, type Chance } from './chance';
import type { Town } from './generate-town';
import type { House, Located } from './locality';

export interface SampleAddress extends Located {
  address: string;
}

const NUMBER_PREFIXES = {
  residence: ['H.No. ', 'House No. ', 'H No ', '#', ''],
  office: ['Shop No. ', 'Plot No. ', 'SCO ', 'Office No. '],
} satisfies Record<VisitType, string[]>;

const NEARBY_M = 220;

function writeAddress(
  town: Town,
  house: House,
  visitType: VisitType,
  chance: Chance,
) {
  const landmark = town.landmarks.find(
    other =>
      other.locality === house.locality && haversineM(other, house) < NEARBY_M,
  );
  const parts = [
    chance.pick(NUMBER_PREFIXES[visitType]) + house.number,
    chance.odds(0.75) && house.street,
    landmark &&
      chance.odds(0.7) &&
      `${chance.pick(['Near', 'Opp.', 'Behind'])} ${landmark.name}`,
    chance.odds(0.3) ? house.locality.replace('Sector', 'Sec') : house.locality,
    chance.odds(0.8) ? `${town.name} ${house.postcode}`.trim() : town.name,
  ];
  return parts.filter(Boolean).join(', ');
}

/**
 * Addresses as applicants write them, each with the true point of its door.
 * No door comes twice until every one has been used.
 */
export function sampleAddresses(
  town: Town,
  count: number,
  {
    seed = 1,
    visitType = 'residence',
  }: { seed?: number; visitType?: VisitType } = {},
): SampleAddress[] {
  const chance = seededChance(seed);
  const unused: House[] = [];
  return Array.from({ length: count }, () => {
    if (unused.length === 0) unused.push(...town.houses);
    const house = chance.pick(unused);
    unused.splice(unused.indexOf(house), 1);
    const { number, street, ...place } = house;
    return { address: writeAddress(town, house, visitType, chance), ...place };
  });
}
