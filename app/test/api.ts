import {
  API_PREFIX,
  Problem,
  type Route,
  type RouteAnswer,
  type RouteInput,
} from '@pindocket/contract';
import { http } from '@/api/client';

type Call<R extends Route> = RouteInput<R> & { headers: Record<string, unknown> };

const stubs = new Map<Route, jest.Mock>();

/**
 * Answers a route for the rest of the test, and returns the mock that records its calls. The
 * handler may throw a `Problem`. Any other error, and any route with no stub, is a dead connection.
 */
export function stubRoute<R extends Route>(
  route: R,
  handler: (call: Call<R>) => RouteAnswer<R> | Promise<RouteAnswer<R>>,
) {
  const stub = jest.fn(handler);
  stubs.set(route, stub);
  return stub;
}

afterEach(() => stubs.clear());

http.defaults.adapter = async (config) => {
  const reply = (status: number, answer: unknown) => ({
    status,
    statusText: '',
    headers: {},
    config,
    data: JSON.stringify(answer),
  });
  for (const [route, stub] of stubs) {
    const path = new RegExp(`${API_PREFIX}${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = route.method === config.method?.toUpperCase() && path.exec(config.url ?? '');
    if (!match) continue;
    const body: unknown = config.data && JSON.parse(config.data);
    try {
      return reply(
        200,
        await stub({
          params: { ...match.groups },
          query: config.params,
          body,
          headers: { ...config.headers },
        }),
      );
    } catch (error) {
      if (error instanceof Problem) return reply(error.status, error);
      throw error;
    }
  }
  throw new Error('Network Error');
};
