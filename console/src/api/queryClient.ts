import { Problem, type Route, type RouteInput, routes } from '@pindocket/contract';
import { MutationCache, QueryCache, QueryClient, queryOptions } from '@tanstack/react-query';
import { request } from './client';

/** A read of any route, for `useQuery` and its kin. */
export const routeQuery = <R extends Route>(route: R, input: RouteInput<R>) =>
  queryOptions({
    queryKey: [route.path, input],
    queryFn: ({ signal }) => request(route, { ...input, signal }),
  });

export const sessionQuery = routeQuery(routes.getConfig, {});

export const isSignedOut = (error: unknown): boolean =>
  error instanceof Problem && error.code === 'session_ended';

function recheckSession(error: Error) {
  const isKnown = isSignedOut(queryClient.getQueryState(sessionQuery.queryKey)?.error);
  if (isSignedOut(error) && !isKnown) void queryClient.invalidateQueries(sessionQuery);
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 2000,
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof Problem),
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: recheckSession }),
  // Whatever is on screen is read again after any write, so no list shows what was there before.
  mutationCache: new MutationCache({
    onError: (error) => {
      recheckSession(error);
      if (error instanceof Problem && error.code === 'version_conflict')
        void queryClient.invalidateQueries();
    },
    onSuccess: (_answer, _input, _context, { meta }) =>
      meta?.changesNothing ? undefined : queryClient.invalidateQueries(),
  }),
});

/** A read that failed into an error screen would otherwise fail again on the next visit, unasked. */
export const forgetFailedReads = (): void =>
  queryClient.removeQueries({ type: 'inactive', predicate: ({ state }) => !!state.error });
