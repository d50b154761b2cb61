import { handOverCases, type HandOver } from '../../services/users/hand-over';
import { routeMutation, routePages, serverApi } from './server-api';

export const {
  useListUsersInfiniteQuery,
  useListActivityInfiniteQuery,
  useInviteUserMutation,
  useInviteAgainMutation,
  useUpdateUserMutation,
  useHandOverMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listUsers: routePages(build, 'listUsers', ['User']),
    listActivity: routePages(build, 'listActivity', ['User']),
    inviteUser: routeMutation(build, 'inviteUser', ['User']),
    inviteAgain: routeMutation(build, 'inviteAgain'),
    updateUser: routeMutation(build, 'updateUser', ['User', 'Case']),
    handOver: build.mutation<number, HandOver>({
      query:
        request =>
        ({ api }) =>
          handOverCases(api, request),
      invalidatesTags: ['Case'],
    }),
  }),
});
