import type { ComponentProps } from 'react';
import { DeferredWhenCovered } from '@/components/DeferredWhenCovered';
import { useShownDetails } from '@/hooks/useItemDetails';
import { ItemPage } from './ItemPage';

interface Props extends Omit<ComponentProps<typeof ItemPage>, 'details'> {
  itemId: string;
}

/** All of Details that is drawn at once for work done on a screen above it. */
export function ShownItem({ itemId, ...page }: Props) {
  const details = useShownDetails(itemId);
  return (
    <DeferredWhenCovered>{details && <ItemPage {...page} details={details} />}</DeferredWhenCovered>
  );
}
