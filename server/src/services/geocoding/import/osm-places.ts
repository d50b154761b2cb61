import { LIMITS, type Point } from '@doorproof/domain';
import type { Tags } from '../../osm/osm-elements';
import type { OsmFeature } from '../../osm/read-extract';
import {
  CITY_PROMINENCE,
  HEARSAY,
  isHearsay,
  isMappedArea,
  MENTION_RADIUS_M,
  ROUGH_TOWN_M,
  type Place,
} from '../places';
import { parseAddress, standardName, wordsOf } from '../text/parse-address';
import { CODED_AREA, COMMON_WORDS, LOCALITY_ENDINGS } from '../text/vocabulary';
import { doorsOf, ONLY_NUMBERS } from './osm-doors';
import { extentOf, piecesOf } from './shapes';
import type { NewPlace } from './store-region';

type Nature = Pick<Place, 'kind' | 'radiusM' | 'prominence'>;

const nature = (kind: Place['kind'], radiusM: number, prominence: number) => ({
  kind,
  radiusM,
  prominence,
});

const SETTLEMENTS = new Map<string | undefined, Nature>([
  ['city', nature('city', 4500, CITY_PROMINENCE)],
  ['town', nature('city', 2000, 15)],
  ['borough', nature('locality', 1500, 4)],
  ['village', nature('locality', 300, 3)],
  ['suburb', nature('locality', 420, 3)],
  ['quarter', nature('locality', 400, 2)],
  ['neighbourhood', nature('locality', 350, 2)],
  ['hamlet', nature('locality', 300, 1)],
  ['city_block', nature('locality', 200, 1)],
  ['locality', nature('locality', 400, 0.5)],
]);
const DISTRICT = nature('city', 2000, 4);
const ESTATE = nature('locality', 200, 1);
const LANDMARK = nature('landmark', 150, 1);
const STREET = nature('street', 150, 0.5);

const STREET_PIECE_M = 250;
const WIDEST_LOCALITY_M = 2500;
const WIDEST_LANDMARK_M = 500;

const LOCALITY_MENTION = nature('locality', MENTION_RADIUS_M, HEARSAY);
const CITY_MENTION = nature('city', 1500, HEARSAY);
const POSTCODE_MENTION = nature('postcode', 750, HEARSAY);

/** A mapped town or an address's, and not an address's district or state. */
export const isTown = (place: Place): boolean =>
  place.kind === 'city' &&
  (!isHearsay(place) || place.radiusM === CITY_MENTION.radiusM);

/** An address on the map also shows roughly where the places that it names are. */
const MENTIONS: Record<string, Nature> = {
  'addr:full': LOCALITY_MENTION,
  address: LOCALITY_MENTION,
  // Mappers put a whole address in any of these.
  'addr:housenumber': LOCALITY_MENTION,
  'addr:housename': LOCALITY_MENTION,
  'addr:landmark': LOCALITY_MENTION,
  'addr:street': LOCALITY_MENTION,
  'addr:place': LOCALITY_MENTION,
  'addr:neighbourhood': LOCALITY_MENTION,
  'addr:suburb': LOCALITY_MENTION,
  'addr:village': LOCALITY_MENTION,
  'addr:hamlet': LOCALITY_MENTION,
  'addr:quarter': LOCALITY_MENTION,
  'addr:locality': LOCALITY_MENTION,
  // A bank's branch is named after where it is.
  branch: LOCALITY_MENTION,
  is_in: LOCALITY_MENTION,
  'addr:town': CITY_MENTION,
  'addr:subdistrict': CITY_MENTION,
  'addr:city': CITY_MENTION,
  'addr:district': nature('city', 3500, HEARSAY),
  'addr:state': nature('city', ROUGH_TOWN_M, HEARSAY),
  'addr:postcode': POSTCODE_MENTION,
  postal_code: POSTCODE_MENTION,
};

// A comma, or the gap in "Delhi - 110042".
const BETWEEN_MENTIONS = /,|(?<=\p{L})[ .\p{Pd}]*(?=\d{3} ?\d{3}\b)/u;
const ONLY_A_PIN = /^ *\d{3} ?\d{3}\W*$/;
const NAME_TAG = /^((alt|old|short|official|loc)_)?name(:[a-z]{2}|_\d)?$/;

/** A cash machine or a petrol pump often has no name but its owner's. */
const labelOf = ({ name, amenity, brand, operator }: Tags) =>
  name ?? (amenity && (brand ?? operator));

export const isPlace = (tags: Tags): boolean =>
  Boolean(labelOf(tags)) || Object.keys(tags).some(key => key in MENTIONS);

/** Null for what no address is written by, such as a river, a railway or a state. */
function natureOf({ tags, geometry }: OsmFeature, reachM: number) {
  if (geometry.type === 'MultiLineString') return tags.highway ? STREET : null;
  const settlement = SETTLEMENTS.get(tags.place);
  if (settlement) return settlement;
  if (tags.boundary === 'administrative') {
    if (Number(tags.admin_level) < 5) return null;
    return reachM > WIDEST_LOCALITY_M ? DISTRICT : ESTATE;
  }
  if (tags.boundary === 'political') return null;
  if (/^(country|state|region)$/.test(tags.place ?? '')) return null;
  if (reachM > 2 * WIDEST_LOCALITY_M) return null;
  const isEstate = tags.landuse === 'residential' || isAreaName(tags.name);
  return isEstate || reachM > WIDEST_LANDMARK_M ? ESTATE : LANDMARK;
}

/** Such as "Sector 12" or "Sunny Enclave", whatever thing bears it. */
function isAreaName(name = ''): boolean {
  const { phrases } = parseAddress(name);
  const types = wordsOf({ phrases }).map(word => word.type);
  return types.includes('numbered')
    ? !types.includes('name')
    : LOCALITY_ENDINGS.has(phrases[0]?.words.at(-1)?.text ?? '') &&
        types.length <= 3;
}

function namesOf(tags: Tags, label: string): string[] {
  const others = Object.keys(tags).filter(key => NAME_TAG.test(key));
  const names = [label, ...others.map(key => tags[key] ?? '')].flatMap(name =>
    name.split(/;| \/ /),
  );
  // Addresses say "Industrial Area Phase 2" where the map says only "Phase 2".
  if (
    tags.landuse === 'industrial' &&
    isAreaName(tags.name) &&
    !/industr/i.test(tags.name ?? '')
  ) {
    names.push(`Industrial Area ${tags.name}`);
  }
  return [...new Set(names.map(standardName))];
}

function spotsOf({ geometry }: OsmFeature, centre: Point) {
  if (geometry.type !== 'MultiLineString')
    return [{ centre, course: [centre] }];
  return geometry.coordinates
    .flatMap(line => piecesOf(line, STREET_PIECE_M))
    .map(course => ({ centre: course[course.length >> 1] ?? centre, course }));
}

function namedPlaces(feature: OsmFeature, centre: Point, reachM: number) {
  const label = labelOf(feature.tags);
  const found = label && label.length > 1 && natureOf(feature, reachM);
  if (!found) return [];
  const radiusM =
    found === STREET ? found.radiusM : Math.max(found.radiusM, reachM * 0.6);
  const names = namesOf(feature.tags, label);
  return spotsOf(feature, centre).flatMap(spot =>
    names.map((name, at): NewPlace => ({
      ...found,
      ...spot.centre,
      radiusM,
      label,
      name,
      doorNumber: null,
      course: at === 0 && found !== DISTRICT ? spot.course : undefined,
    })),
  );
}

function mentions(tags: Tags, centre: Point): NewPlace[] {
  return Object.entries(MENTIONS).flatMap(([tag, mention]) =>
    (tags[tag]?.split(BETWEEN_MENTIONS) ?? []).map(label => ({
      ...(ONLY_A_PIN.test(label) ? POSTCODE_MENTION : mention),
      ...centre,
      label: label.trim(),
      name: standardName(label),
      doorNumber: null,
    })),
  );
}

function isFindable(place: Place): boolean {
  const { kind, name, doorNumber } = place;
  if (name.length > LIMITS.text.name) return false;
  if (isHearsay(place) && COMMON_WORDS.has(name)) return false;
  if (isMappedArea(place) && CODED_AREA.test(name)) return true;
  return (
    doorNumber !== null ||
    (name !== '' && (kind === 'postcode' || !ONLY_NUMBERS.test(name)))
  );
}

export function placesOf(feature: OsmFeature): NewPlace[] {
  const { centre, reachM } = extentOf(feature.geometry);
  return [
    ...namedPlaces(feature, centre, reachM),
    ...doorsOf(feature.tags, centre),
    ...mentions(feature.tags, centre),
  ].filter(isFindable);
}
