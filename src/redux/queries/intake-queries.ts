import { routeMutation, routeQuery, serverApi } from './server-api';

export const { useWorkloadsQuery, useCreateCasesMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      // Untagged, so that the plan on screen holds still while its cases are being sent.
      workloads: routeQuery(build, 'listWorkloads'),
      createCases: routeMutation(build, 'createCases', ['Case']),
    }),
  });
