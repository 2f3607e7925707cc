import { createContext, use } from 'react';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import type { Frame, Point, Stage } from './geometry';

/** The content's frame, which lives on the UI thread. */
export interface Viewport extends Record<keyof Frame, SharedValue<number>> {
  stage: Stage;
  /** Midway between the fingers of a pinch. */
  focus: SharedValue<Point>;
}

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = use(ViewportContext);
  if (!viewport) throw new Error('A layer belongs inside PanZoom');
  return viewport;
}

export function frameOf({ x, y, width }: Viewport): Frame {
  'worklet';
  return { x: x.get(), y: y.get(), width: width.get() };
}

export function jumpTo({ x, y, width }: Viewport, frame: Frame): void {
  'worklet';
  x.set(frame.x);
  y.set(frame.y);
  width.set(frame.width);
}

export function glideTo({ x, y, width }: Viewport, frame: Frame): void {
  'worklet';
  x.set(withTiming(frame.x));
  y.set(withTiming(frame.y));
  width.set(withTiming(frame.width));
}
