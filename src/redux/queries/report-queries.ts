import { routeQuery, serverApi } from './server-api';

export const { useGetReportQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getReport: routeQuery(build, 'getReport', ['Case', 'User']),
  }),
});
