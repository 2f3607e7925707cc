import { type Layout, PINS_PER_PLAN } from '@pindocket/contract';
import { Image } from 'expo-image';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Point, Touch } from '@/components/panZoom/geometry';
import { MarkerLayer } from '@/components/panZoom/layers';
import { PanZoom } from '@/components/panZoom/PanZoom';
import { Pin } from '@/components/place/Pin';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHeldFile } from '@/hooks/useHeldFile';
import { usePlanPins } from '@/hooks/usePlanPins';
import { spacing } from '@/theme';
import { OtherPins } from './OtherPins';
import { pinUnder } from './pinUnder';

interface Props {
  plan: Layout;
  itemId: string;
  ownPin?: Point;
  /** Absent where the user may not move the pin. */
  onDrop?: (point: Point) => void;
}

export function PlanView({ plan, itemId, ownPin, onDrop }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const picture = useHeldFile(plan.imageUrl);
  const { pins, hasMore } = usePlanPins(plan.id);
  const others = useMemo(() => pins.filter((pin) => pin.itemId !== itemId), [pins, itemId]);
  const open = useCallback(
    (id: string) => navigation.push('Details', { itemId: id }),
    [navigation],
  );

  if (picture.error) return <ErrorState error={picture.error} onRetry={picture.retry} />;
  if (!picture.uri) return <Loading />;

  function openTapped(touch: Touch) {
    const pin = pinUnder(touch, ownPin ? [...others, { ...ownPin, itemId }] : others);
    if (pin && pin.itemId !== itemId) open(pin.itemId);
  }

  function dropOnPlan({ x, y }: Touch) {
    if (Math.min(x, y) >= 0 && Math.max(x, y) <= 1) onDrop?.({ x, y });
  }

  return (
    <>
      <PanZoom
        testID="plan-viewer"
        contentSize={{ width: plan.widthPx, height: plan.heightPx }}
        onTap={openTapped}
        onLongPress={onDrop && dropOnPlan}
        overlay={
          <MarkerLayer>
            <OtherPins pins={others} onActivate={open} />
            {ownPin && (
              <Pin
                x={ownPin.x}
                y={ownPin.y}
                color="accent"
                role="img"
                aria-label={t('place.layout.ownPin', { itemId })}
              />
            )}
          </MarkerLayer>
        }
      >
        <Image
          accessible
          accessibilityLabel={t('place.layout.picture', { name: plan.name })}
          source={{ uri: picture.uri }}
          contentFit="fill"
          // Decoded at the size of its view, the plan would blur when zoomed.
          allowDownscaling={false}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </PanZoom>
      {hasMore && (
        <Notice
          message={t('place.layout.manyPins', { limit: PINS_PER_PLAN })}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.sm },
});
