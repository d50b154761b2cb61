import type { Point } from '@doorproof/domain';
import { partition } from 'es-toolkit';
import { isHearsay, type Place } from '../places';
import { NearPlaces } from './near-places';

const VOTERS = 7;
const FEWEST_VOTES = 2;
const WITHIN_M = 2000;

/**
 * Gives the mapped town that most addresses around a point are written with.
 * The nearest town's centre is often across a border that the map doesn't draw.
 */
export function townByVotes(towns: Place[]) {
  const [written, mapped] = partition(towns, isHearsay);
  const labels = new Map(mapped.map(town => [town.name, town.label]));
  const voters = new NearPlaces(written);
  return (point: Point): string | undefined => {
    const votes = voters
      .nearest(point, VOTERS, WITHIN_M)
      .map(({ name }) => labels.get(name));
    const needed = Math.max(FEWEST_VOTES, (votes.length + 1) / 2);
    return votes.find(
      town => votes.filter(vote => vote === town).length >= needed,
    );
  };
}
