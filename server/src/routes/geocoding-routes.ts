import type { GEOCODING_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { geocode, geocodeEach } from '../services/geocoding/geocode';
import { reverseGeocode } from '../services/geocoding/reverse-geocode';
import { hasRegions } from '../services/geocoding/search/gazetteer';

export const geocodingRoutes: Handlers<typeof GEOCODING_ROUTES> = {
  async geocode({ db, caller }, { query }) {
    const results = await geocode(db, caller.orgId, query.q);
    return { results, regionLoaded: await hasRegions(db) };
  },
  async geocodeBatch({ db, caller }, { body }) {
    const matches = await geocodeEach(db, caller.orgId, body.addresses);
    return { matches, regionLoaded: await hasRegions(db) };
  },
  reverseGeocode: async ({ db }, { query }) => ({
    address: await reverseGeocode(db, query),
  }),
};
