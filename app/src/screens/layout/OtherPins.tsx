import type { PlanPin } from '@pindocket/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pin } from '@/components/place/Pin';

const ACTIVATE = [{ name: 'activate' }];

interface Props {
  pins: readonly PlanPin[];
  /** For screen readers. A finger's tap goes to the plan beneath, which picks the nearest pin. */
  onActivate: (itemId: string) => void;
}

export const OtherPins = memo(function OtherPins({ pins, onActivate }: Props) {
  const { t } = useTranslation();
  return pins.map(({ itemId, title, closed, x, y }) => (
    <Pin
      key={itemId}
      x={x}
      y={y}
      color="marker"
      size="small"
      faint={closed}
      role="button"
      aria-label={t('place.layout.otherPin', { title, itemId })}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => onActivate(itemId)}
    />
  ));
});
