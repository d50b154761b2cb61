import { haversineM, type Point } from '@doorproof/domain';
import { groupBy, meanBy, median, minBy, sortBy } from 'es-toolkit';
import { cellOf, cellsAround, type Place } from '../places';
import { LETTERED_PART, WHOLE_NUMBERED_AREA } from '../text/vocabulary';
import { between } from './shapes';
import type { NewPlace } from './store-region';

// Farther from its area's middle than this, Sector 12A is a sector of its own.
const PART_WITHIN_RADII = 2;
const PART_AT_RADII = 0.9;
const PART_RADIUS = 0.4;
// Well below a part that the map has by name.
const PART_PROMINENCE = 0.5;
const NEIGHBOURS_WITHIN_M = 5000;
const MOST_NEIGHBOURS = 12;
const FEWEST_NEIGHBOURS = 4;

/** A lettered part that the map shows, and how many degrees it lies from its area's middle. */
interface Example {
  area: Place;
  letter: string;
  shift: Point;
}

export const namesLetteredPart = ({ name, doorNumber }: Place): boolean =>
  doorNumber === null && LETTERED_PART.test(name);

const seriesOf = ({ name }: Place) => name.slice(0, name.indexOf(':'));

const areNeighbours = (one: Point, other: Point) =>
  haversineM(one, other) <= NEIGHBOURS_WITHIN_M;

const shifted = (from: Point, shift: Point): Point => ({
  lat: from.lat + shift.lat,
  lon: from.lon + shift.lon,
});

function examplesFrom(areas: Place[], sightings: Place[]): Example[] {
  const byName = groupBy(areas, area => area.name);
  const seen = sightings.flatMap(sighting => {
    const [, name = '', letter = ''] = LETTERED_PART.exec(sighting.name) ?? [];
    const distanceM = (area: Place) => haversineM(area, sighting);
    const area = minBy(byName[name] ?? [], distanceM);
    return area && distanceM(area) <= PART_WITHIN_RADII * area.radiusM
      ? { area, letter, sighting }
      : [];
  });
  const parts = groupBy(
    seen,
    ({ area, letter }) => `${area.lat},${area.lon},${letter}`,
  );
  return Object.values(parts).flatMap(part =>
    part.slice(0, 1).map(({ area, letter }) => ({
      area,
      letter,
      shift: {
        lat: meanBy(part, ({ sighting }) => sighting.lat - area.lat),
        lon: meanBy(part, ({ sighting }) => sighting.lon - area.lon),
      },
    })),
  );
}

/** Null unless most of the neighbours have this part on the same side. */
function likeNeighbours(area: Place, neighbours: Example[]): Point | null {
  if (neighbours.length < FEWEST_NEIGHBOURS) return null;
  const points = sortBy(neighbours, [each => haversineM(each.area, area)])
    .slice(0, MOST_NEIGHBOURS)
    .map(({ shift }) => shifted(area, shift));
  const middle = {
    lat: median(points.map(point => point.lat)),
    lon: median(points.map(point => point.lon)),
  };
  const scatterM = median(points.map(point => haversineM(point, middle)));
  const shiftM = haversineM(area, middle);
  // What is mapped crowds around an area's market, so it gives the side and not the distance.
  return scatterM < shiftM
    ? between(area, middle, (PART_AT_RADII * area.radiusM) / shiftM)
    : null;
}

function partsOf(area: Place, examples: Example[]): NewPlace[] {
  const neighbours = examples.filter(
    example =>
      seriesOf(example.area) === seriesOf(area) &&
      areNeighbours(example.area, area),
  );
  return Object.entries(groupBy(neighbours, ({ letter }) => letter)).flatMap(
    ([letter, ofLetter]) => {
      const point = likeNeighbours(area, ofLetter);
      if (!point) return [];
      return {
        ...point,
        kind: 'locality',
        label: area.label + letter.toUpperCase(),
        name: area.name + letter,
        doorNumber: null,
        radiusM: area.radiusM * PART_RADIUS,
        prominence: PART_PROMINENCE,
      };
    },
  );
}

/**
 * The lettered parts that the map lacks. A planned town lays its areas out alike,
 * so Sector 33C lies on the same side of Sector 33 as the mapped Cs around it do of theirs.
 */
export function inferLetteredParts(
  mapped: Place[],
  sightings: Place[],
): NewPlace[] {
  const areas = mapped.filter(area => WHOLE_NUMBERED_AREA.test(area.name));
  const examples = groupBy(examplesFrom(areas, sightings), ({ area }) =>
    cellOf(area),
  );
  const byName = groupBy(
    mapped,
    ({ name }) => LETTERED_PART.exec(name)?.[0] ?? '',
  );
  const isMapped = (part: Place) =>
    byName[part.name]?.some(area => areNeighbours(area, part));
  return areas
    .flatMap(area =>
      partsOf(
        area,
        cellsAround(area).flatMap(cell => examples[cell] ?? []),
      ),
    )
    .filter(part => !isMapped(part));
}
