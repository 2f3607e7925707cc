import { type Configuration, routes } from '@pindocket/contract';
import { useSuspenseQuery } from '@tanstack/react-query';
import { routeQuery } from '@/api/queryClient';

/** For administrators' screens alone. */
export const useConfiguration = (): Configuration =>
  useSuspenseQuery(routeQuery(routes.getConfiguration, {})).data.configuration;
