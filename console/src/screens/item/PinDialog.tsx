import { Box } from '@mantine/core';
import { clamp, getHotkeyHandler } from '@mantine/hooks';
import { type DataItem, routes } from '@pindocket/contract';
import type { MouseEvent } from 'react';
import { request } from '@/api/client';
import { DialogForm } from '@/components/form/DialogForm';
import { SelectField } from '@/components/form/SelectField';
import { PinnedPlan } from '@/components/records/PinnedPlan';
import { useDraft } from '@/hooks/useDraft';
import { useSession } from '@/hooks/useSession';
import { namedOptions } from '@/utils/options';

interface Props {
  item: DataItem;
  onClose: () => void;
}

const STEP = 0.01;
const PLAN_HEIGHT_VH = 56;

export function PinDialog({ item, onClose }: Props) {
  const { layouts } = useSession();
  const draft = useDraft(item.layoutPin ?? { layoutId: layouts[0]?.id ?? '', x: 0.5, y: 0.5 });
  const pin = draft.value;
  const plan = layouts.find(({ id }) => id === pin.layoutId);
  const moveTo = (x: number, y: number) =>
    draft.bind.patch({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) });

  function drop({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    moveTo((clientX - left) / width, (clientY - top) / height);
  }

  const nudge = getHotkeyHandler([
    ['ArrowLeft', () => moveTo(pin.x - STEP, pin.y)],
    ['ArrowRight', () => moveTo(pin.x + STEP, pin.y)],
    ['ArrowUp', () => moveTo(pin.x, pin.y - STEP)],
    ['ArrowDown', () => moveTo(pin.x, pin.y + STEP)],
  ]);

  async function save() {
    await request(routes.setPin, { params: { id: item.id }, body: pin });
    return 'Pin saved';
  }

  return (
    <DialogForm
      title={`Pin ${item.id}`}
      size="xl"
      submitLabel="Save"
      draft={draft}
      submit={save}
      onClose={onClose}
    >
      <SelectField
        label="Plan"
        required
        description="Click the spot, or move the pin with the arrow keys."
        options={namedOptions(layouts)}
        bind={draft.bind.at('layoutId')}
      />
      {plan && (
        <Box
          role="application"
          aria-label="The pin’s place"
          tabIndex={0}
          mx="auto"
          maw={`${(PLAN_HEIGHT_VH * plan.widthPx) / plan.heightPx}vh`}
          style={{ cursor: 'crosshair' }}
          onClick={drop}
          onKeyDown={nudge}
        >
          <PinnedPlan plan={plan} pin={pin} />
        </Box>
      )}
    </DialogForm>
  );
}
