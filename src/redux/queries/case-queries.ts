import { routeMutation, routePages, routeQuery, serverApi } from './server-api';

export const {
  useSearchCasesInfiniteQuery,
  useGetCaseQuery,
  useGetTodayQuery,
  useClientNamesQuery,
  useCreateCaseMutation,
  useUpdateCaseMutation,
  useReviewCaseMutation,
  useChangeCasesMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    searchCases: routePages(build, 'searchCases', ['Case']),
    getCase: routeQuery(build, 'getCase', ['Case']),
    getToday: routeQuery(build, 'getToday', ['Case', 'User']),
    clientNames: routeQuery(build, 'listClients', ['Case']),
    createCase: routeMutation(build, 'createCase', ['Case']),
    updateCase: routeMutation(build, 'updateCase', ['Case']),
    reviewCase: routeMutation(build, 'reviewCase', ['Case']),
    changeCases: routeMutation(build, 'changeCases', ['Case']),
  }),
});
