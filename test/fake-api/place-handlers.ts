import { haversineM, type PlaceMatch, type Point } from '@doorproof/domain';
import { mentions, type Handlers } from './records';
import { DOOR } from './samples';

const PLACES: PlaceMatch[] = [
  { label: '14 Neem Lane, Shanti Nagar', ...DOOR, precision: 'building' },
  {
    label: 'Mill Road, Kesar Bagh',
    lat: 30.7372,
    lon: 76.78,
    precision: 'street',
  },
  { label: '160099', lat: 30.75, lon: 76.8, precision: 'postcode' },
];

const NAMED_WITHIN_M = 300;

export const addressAt = (point: Point) =>
  PLACES.find(place => haversineM(place, point) <= NAMED_WITHIN_M)?.label ??
  null;

const placesLike = (written: string) =>
  PLACES.filter(({ label }) =>
    written.match(/\w{4,}/g)?.some(word => mentions([label], word)),
  );

export const placeHandlers: Handlers = {
  geocode: ({ query }) => ({
    results: placesLike(query.q),
    regionLoaded: true,
  }),
  reverseGeocode: ({ query }) => ({ address: addressAt(query) }),
};
