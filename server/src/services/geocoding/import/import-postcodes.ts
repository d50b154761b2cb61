import { haversineM, type Point } from '@doorproof/domain';
import {
  groupBy,
  mapValues,
  median,
  minBy,
  startCase,
  uniqBy,
} from 'es-toolkit';
import type { Db } from '../../../db/database';
import { HEARSAY, isTelling } from '../places';
import { standardName, wordsOfStandardName } from '../text/parse-address';
import type { ImportOptions } from './import-places';
import { readPostOffices, type PostOffice } from './read-post-offices';
import { storeRegion, type NewPlace } from './store-region';

// One office in seven is listed farther than this from the others of its PIN.
const MISPLACED_M = 25_000;
const OUTSIDE_DISTRICT_M = 150_000;
const SMALLEST_PIN_AREA_M = 2000;
const UNSURVEYED_PIN_AREA_M = 10_000;
const MOST_IN_A_BUILDING = 2;
const OFFICE_GRADE = /\s*(\(.*\)|\b([BSH]|G\.?P)\.? ?O\b\.?)/g;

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

/** Most of a small PIN's offices can be misplaced, which only the rest of its district shows. */
function withinDistricts(offices: PostOffice[]): PostOffice[] {
  const districts = groupBy(
    offices,
    ({ district, pin }) => district + pin.slice(0, 3),
  );
  return Object.values(districts).flatMap(ofDistrict => {
    const centre = centreOf(ofDistrict);
    return ofDistrict.filter(
      office => centre && haversineM(office, centre) <= OUTSIDE_DISTRICT_M,
    );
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
    .map(localityOf)
    .filter(({ name }) => wordsOfStandardName(name).some(isTelling));
  return [area, ...localities];
}

async function* readPostcodes(file: string, { onProgress }: ImportOptions) {
  const offices = withinDistricts(await readPostOffices(file));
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
