import type { RouteName } from '@doorproof/domain';
import {
  createApi,
  type BaseQueryFn,
  type EndpointBuilder,
} from '@reduxjs/toolkit/query/react';
import type { ApiFailure, ApiResult } from '../../services/api/failure';
import type { Api } from '../../services/api/signed-calls';
import type { AnswerOf, CallOf } from '../../services/api/transport';
import type { EvidenceFiles } from '../../services/vault/evidence-files';

export interface QueryServices {
  api: Api;
  heldFiles(): EvidenceFiles | undefined;
}

const TAGS = ['Case', 'User'] as const;
type Tag = (typeof TAGS)[number];

type Ask = (services: QueryServices) => Promise<ApiResult<unknown>>;

const baseQuery: BaseQueryFn<Ask, unknown, ApiFailure> = async (
  ask,
  { extra },
) => {
  const { data = null, error } = await ask(extra as QueryServices);
  return error ? { error } : { data };
};

/** The cache of what screens ask the server. Each area injects its own endpoints. */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type Builder = EndpointBuilder<typeof baseQuery, Tag, 'server'>;

const asking =
  <Name extends RouteName>(name: Name) =>
  (request: CallOf<Name>): Ask =>
  ({ api }) =>
    api.call(name, request);

export const routeQuery = <Name extends RouteName>(
  build: Builder,
  name: Name,
  providesTags: Tag[] = [],
) =>
  build.query<AnswerOf<Name>, CallOf<Name>>({
    query: asking(name),
    providesTags,
  });

export const routeMutation = <Name extends RouteName>(
  build: Builder,
  name: Name,
  invalidatesTags: Tag[] = [],
) =>
  build.mutation<AnswerOf<Name>, CallOf<Name>>({
    query: asking(name),
    invalidatesTags,
  });

interface Page {
  cursor: string | null;
  more: boolean;
}

type PagedRoute = {
  [Name in RouteName]: AnswerOf<Name> extends Page ? Name : never;
}[RouteName];

/** A list that loads a page at a time, by the `cursor` of its query. */
export const routePages = <Name extends PagedRoute>(
  build: Builder,
  name: Name,
  providesTags: Tag[] = [],
) =>
  build.infiniteQuery<
    AnswerOf<Name> & Page,
    CallOf<Name> & { query: object },
    string | null
  >({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => (page.more ? page.cursor : undefined),
    },
    query: ({ queryArg, pageParam }) =>
      asking(name)({
        ...queryArg,
        query: { ...queryArg.query, cursor: pageParam ?? undefined },
      }),
    providesTags,
  });
