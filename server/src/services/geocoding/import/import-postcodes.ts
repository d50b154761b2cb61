import { haversineM, type Point } from '@doorproof/domain';
import { groupBy, median, minBy, startCase, uniqBy } from 'es-toolkit';
import type { Db } from '../../../db/database';
import { HEARSAY } from '../places';
import { standardName } from '../text/parse-address';
import type { ImportOptions } from './import-places';
import { readPostOffices, type PostOffice } from './read-post-offices';
import { storeRegion, type NewPlace } from './store-region';

// One office in seven is listed farther than this from the others of its PIN.
const MISPLACED_M = 25_000;
const SMALLEST_PIN_AREA_M = 2000;
const UNSURVEYED_PIN_AREA_M = 10_000;
const MOST_IN_A_BUILDING = 2;
const OFFICE_GRADE = /\s*(\(.*\)|\b([BSH]|G\.?P)\.? ?O\b\.?)/g;

const spotOf = ({ lat, lon }: Point) => `${lat.toFixed(4)},${lon.toFixed(4)}`;

/** A quarter of the offices are listed at a point that many share, such as their head office's. */
const areOneBuilding = (offices: PostOffice[]) =>
  offices.length <= MOST_IN_A_BUILDING && areOnePin(offices);

const areOnePin = (offices: PostOffice[]) =>
  offices.every(({ pin }) => pin === offices[0]?.pin);

type OfficesAt = (office: PostOffice) => PostOffice[];

/** The office nearest to the median of the distinct points, which wild ones don't move. */
function centreOf(offices: PostOffice[]): PostOffice | undefined {
  const points = uniqBy(offices, spotOf);
  const middle: Point = {
    lat: median(points.map(point => point.lat)),
    lon: median(points.map(point => point.lon)),
  };
  return minBy(points, point => haversineM(point, middle));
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
    radiusM: 500,
    prominence: HEARSAY,
  };
}

function placesOfPin(listed: PostOffice[], officesAt: OfficesAt): NewPlace[] {
  const offices = listed.filter(office => areOnePin(officesAt(office)));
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
    .filter(office => areOneBuilding(officesAt(office)))
    .map(localityOf);
  return [area, ...localities.filter(place => place.name)];
}

async function* readPostcodes(file: string, { onProgress }: ImportOptions) {
  const offices = await readPostOffices(file);
  const pins = Object.values(groupBy(offices, office => office.pin));
  const spots = groupBy(offices, spotOf);
  for (const [done, officesOfPin] of pins.entries()) {
    yield* placesOfPin(officesOfPin, office => spots[spotOf(office)] ?? []);
    onProgress?.((done + 1) / pins.length);
  }
}

export const importPostcodes = (
  db: Db,
  file: string,
  options: ImportOptions = {},
) =>
  storeRegion(db, options.region ?? 'india-post', readPostcodes(file, options));
