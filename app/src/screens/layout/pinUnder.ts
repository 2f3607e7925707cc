import type { Point, Touch } from '@/components/panZoom/geometry';
import { SMALL_PIN_RISE } from '@/components/place/Pin';
import { TOUCH_TARGET } from '@/theme';

/** The pin whose head is nearest to a tap. Where pins crowd, that is not always the topmost. */
export function pinUnder<Pin extends Point>({ x, y, drawn }: Touch, pins: readonly Pin[]) {
  const distanceTo = (pin: Pin) =>
    Math.hypot((pin.x - x) * drawn.width, (pin.y - y) * drawn.height - SMALL_PIN_RISE);
  return pins
    .filter((pin) => distanceTo(pin) <= TOUCH_TARGET / 2)
    .sort((a, b) => distanceTo(a) - distanceTo(b))
    .at(0);
}
