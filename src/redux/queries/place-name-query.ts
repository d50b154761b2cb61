import { routeQuery, serverApi } from './server-api';

export const { usePlaceNameQuery } = serverApi.injectEndpoints({
  endpoints: build => ({ placeName: routeQuery(build, 'reverseGeocode') }),
});
