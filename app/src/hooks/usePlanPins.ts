import { PINS_PER_PLAN, routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { request } from '@/api/client';
import { findHeldPins } from '@/offline/plans';
import { useCachedQuery } from './useCachedQuery';

const NO_PINS = { pins: [], hasMore: false };

/** The pins on a plan as the server last gave them, or else those of the items on the phone. */
export function usePlanPins(layoutId: string) {
  const { data, error } = useCachedQuery({
    key: ['pins', layoutId],
    schema: routes.listPins.response,
    fetch: (signal) => request(routes.listPins, { params: { id: layoutId }, signal }),
  });
  const held = useQuery({
    queryKey: ['held', 'pins', layoutId],
    async queryFn() {
      const pins = await findHeldPins(layoutId);
      return { pins: pins.slice(0, PINS_PER_PLAN), hasMore: pins.length > PINS_PER_PLAN };
    },
    enabled: !data && !!error,
    gcTime: 0,
  });
  return data ?? held.data ?? NO_PINS;
}
