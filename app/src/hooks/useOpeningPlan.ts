import type { DataItem } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { findPlanId } from '@/offline/plans';

/** The ID of the plan on which to show an item: `null` where none suggests itself, undefined until known. */
export function useOpeningPlan(item: DataItem): string | null | undefined {
  const { data, isError } = useQuery({
    queryKey: ['held', 'plan', item.id],
    queryFn: async () => (await findPlanId(item)) ?? null,
    enabled: !item.layoutPin,
    gcTime: 0,
  });
  return item.layoutPin?.layoutId ?? (isError ? null : data);
}
