import type { ItemDetails, Layout } from '@pindocket/contract';
import { factLine, formatPoint } from '@/utils/format';
import { useSession } from './useSession';

/** The plan that an item is pinned on, and its position in words. */
export function usePosition({ item, borrowedLocation }: ItemDetails): {
  plan?: Layout;
  description: string;
} {
  const plan = useSession().layouts.find(({ id }) => id === item.layoutPin?.layoutId);
  const description = factLine(
    plan?.name,
    item.location && formatPoint(item.location),
    borrowedLocation && `${formatPoint(borrowedLocation)}, from ${borrowedLocation.from}`,
  );
  return { plan, description };
}
