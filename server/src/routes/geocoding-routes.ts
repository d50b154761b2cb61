import { supervises, type GEOCODING_ROUTES } from '@doorproof/domain';
import type { Handlers } from '../http/router';
import { geocode, geocodeEach } from '../services/geocoding/geocode';
import { reverseGeocode } from '../services/geocoding/reverse-geocode';
import { hasRegions } from '../services/geocoding/search/gazetteer';

export const geocodingRoutes: Handlers<typeof GEOCODING_ROUTES> = {
  async geocode({ db, caller }, { query }) {
    // A learnt door is a customer's address, and executives see only their own customers.
    const orgId = supervises(caller.role) ? caller.orgId : null;
    const results = await geocode(db, orgId, query.q);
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
