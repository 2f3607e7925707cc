import { Button, Group } from '@mantine/core';
import type { ItemDetails } from '@pindocket/contract';
import { useState } from 'react';
import { PinnedPlan } from '@/components/records/PinnedPlan';
import { Section } from '@/components/ui/Section';
import { usePosition } from '@/hooks/usePosition';
import { useSession } from '@/hooks/useSession';
import { CoordinatesDialog } from './CoordinatesDialog';
import { PinDialog } from './PinDialog';

interface Props {
  details: ItemDetails;
}

export function PositionSection({ details }: Props) {
  const { item, rights } = details;
  const { plan, description } = usePosition(details);
  const [dialog, setDialog] = useState<'pin' | 'coordinates'>();
  const close = () => setDialog(undefined);
  const mayPin = useSession().layouts.length > 0 && rights.contribute && !item.closedAt;
  return (
    <Section title="Position" description={description || 'Not placed yet.'}>
      {plan && <PinnedPlan plan={plan} pin={item.layoutPin} />}
      {(mayPin || rights.edit) && (
        <Group gap="xs">
          {mayPin && (
            <Button variant="default" size="xs" onClick={() => setDialog('pin')}>
              {plan ? 'Move the pin' : 'Pin on a plan'}
            </Button>
          )}
          {rights.edit && (
            <Button variant="default" size="xs" onClick={() => setDialog('coordinates')}>
              Set coordinates
            </Button>
          )}
        </Group>
      )}
      {dialog === 'pin' && <PinDialog item={item} onClose={close} />}
      {dialog === 'coordinates' && <CoordinatesDialog item={item} onClose={close} />}
    </Section>
  );
}
