import { routeQuery, serverApi } from './server-api';

export const { useGeocodeQuery } = serverApi.injectEndpoints({
  endpoints: build => ({ geocode: routeQuery(build, 'geocode') }),
});
