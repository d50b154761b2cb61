import { haversineM, type Point } from '@doorproof/domain';
import {
  compact,
  groupBy,
  mapValues,
  median,
  minBy,
  startCase,
  uniqBy,
} from 'es-toolkit';
import type { Db } from '../../../db/database';
import { HEARSAY, isTelling, ROUGH_TOWN_M } from '../places';
import { standardName, wordsOfStandardName } from '../text/parse-address';
import type { ImportOptions } from './import-places';
import { readPostOffices, type PostOffice } from './read-post-offices';
import { storeRegion, type NewPlace } from './store-region';

// One office in seven is listed farther than this from the others of its PIN.
const MISPLACED_M = 25_000;
// In multiples of the usual distance from the district's middle, since districts differ in size.
const OUTSIDE_DISTRICT = 5;
const SMALLEST_PIN_AREA_M = 2000;
const UNSURVEYED_PIN_AREA_M = 10_000;
const MOST_IN_A_BUILDING = 2;
const OFFICE_GRADE = /\s*(\(.*\)|\b([BSH]|G\.?P)\.? ?O\b\.?)/g;

const HEAD_OFFICE = /\b(H|G\.?P)\.? ?O\b/;

const isNamed = ({ name }: NewPlace) =>
  wordsOfStandardName(name).some(isTelling);

const spotOf = ({ lat, lon }: Point) => `${lat.toFixed(4)},${lon.toFixed(4)}`;

/** A quarter of the offices are listed at a point that others share, often the head office's. */
function sharersOf(offices: PostOffice[]) {
  const bySpot = mapValues(groupBy(offices, spotOf), sharers => ({
    offices: sharers.length,
    pins: uniqBy(sharers, office => office.pin).length,
  }));
  return (office: PostOffice) =>
    bySpot[spotOf(office)] ?? { offices: 1, pins: 1 };
}

/** The office nearest to the median of the distinct points, which wild ones don't move. */
function centreOf(offices: PostOffice[]): PostOffice | undefined {
  const points = uniqBy(offices, spotOf);
  const middle: Point = {
    lat: median(points.map(point => point.lat)),
    lon: median(points.map(point => point.lon)),
  };
  return minBy(points, point => haversineM(point, middle));
}

/** Each district's offices, without the misplaced ones, which can be most of a small PIN's. */
function districtsOf(offices: PostOffice[]): PostOffice[][] {
  const districts = groupBy(
    offices,
    ({ district, pin }) => district + pin.slice(0, 3),
  );
  return Object.values(districts).map(ofDistrict => {
    const centre = centreOf(ofDistrict);
    if (!centre) return [];
    const distanceM = (office: PostOffice) => haversineM(office, centre);
    const usualM = median(uniqBy(ofDistrict, spotOf).map(distanceM));
    const edgeM = MISPLACED_M + OUTSIDE_DISTRICT * usualM;
    return ofDistrict.filter(office => distanceM(office) <= edgeM);
  });
}

/** An office is named after its village or neighbourhood, which the map may lack. */
function localityOf({ name, lat, lon }: PostOffice): NewPlace {
  const label = name.replace(OFFICE_GRADE, '');
  return {
    kind: 'locality',
    label,
    name: standardName(label),
    doorNumber: null,
    lat,
    lon,
    radiusM: 600,
    prominence: HEARSAY,
  };
}

function placesOfPin(
  listed: PostOffice[],
  sharing: ReturnType<typeof sharersOf>,
): NewPlace[] {
  const offices = listed.filter(office => sharing(office).pins === 1);
  const centre = centreOf(offices) ?? centreOf(listed);
  if (!centre) return [];
  const distanceM = (office: PostOffice) => haversineM(office, centre);
  const nearby = offices.filter(office => distanceM(office) <= MISPLACED_M);
  const area: NewPlace = {
    kind: 'postcode',
    label: [centre.pin, startCase(centre.district)].filter(Boolean).join(', '),
    name: centre.pin,
    doorNumber: null,
    lat: centre.lat,
    lon: centre.lon,
    radiusM:
      nearby.length > 0
        ? Math.max(SMALLEST_PIN_AREA_M, median(nearby.map(distanceM)))
        : UNSURVEYED_PIN_AREA_M,
    prominence: 0.5,
  };
  const localities = nearby
    .filter(office => sharing(office).offices <= MOST_IN_A_BUILDING)
    .filter(office => !isSeat(office))
    .map(localityOf)
    .filter(isNamed);
  return [area, ...localities];
}

const isSeat = ({ name, district }: PostOffice) =>
  HEAD_OFFICE.test(name) ||
  name.replace(OFFICE_GRADE, '').toUpperCase() === district.toUpperCase();

/** Districts and head offices are named after towns, and so tell where a town is that no loaded map has. */
function townsOf(districts: PostOffice[][]): NewPlace[] {
  const seats = districts.flatMap(offices =>
    uniqBy(offices.filter(isSeat).map(localityOf), town => town.name),
  );
  const seated = new Set(seats.map(town => town.name));
  const others = compact(districts.map(centreOf))
    .map(centre => localityOf({ ...centre, name: startCase(centre.district) }))
    .filter(town => !seated.has(town.name));
  return [...seats, ...others]
    .filter(isNamed)
    .map(town => ({ ...town, kind: 'city', radiusM: ROUGH_TOWN_M }));
}

async function* readPostcodes(file: string, { onProgress }: ImportOptions) {
  const districts = districtsOf(await readPostOffices(file));
  yield* townsOf(districts);
  const offices = districts.flat();
  const pins = Object.values(groupBy(offices, office => office.pin));
  const sharing = sharersOf(offices);
  for (const [done, officesOfPin] of pins.entries()) {
    yield* placesOfPin(officesOfPin, sharing);
    onProgress?.((done + 1) / pins.length);
  }
}

export const importPostcodes = (
  db: Db,
  file: string,
  options: ImportOptions = {},
) =>
  storeRegion(db, options.region ?? 'india-post', readPostcodes(file, options));
