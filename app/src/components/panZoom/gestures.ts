import { Gesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type Region,
  type Touch,
  framing,
  keptOnStage,
  slideRange,
  touchAt,
  zoomed,
} from './geometry';
import { type Viewport, frameOf, glideTo, jumpTo } from './viewport';

export interface TouchHandlers {
  onTap?: (touch: Touch) => void;
  onLongPress?: (touch: Touch) => void;
}

const DOUBLE_TAP_ZOOM = 3;
const DOUBLE_TAP_GAP_MS = 250;
/** How far a gloved finger may wander and still be tapping or holding. */
const TOUCH_SLOP = 12;

function dragging(viewport: Viewport) {
  const { stage } = viewport;
  return Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, width } = frameOf(viewport);
      jumpTo(viewport, keptOnStage(stage, { x: x + changeX, y: y + changeY, width }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const width = viewport.width.get();
      const across = slideRange(stage.width, width);
      const down = slideRange(stage.height, width / stage.aspect);
      viewport.x.set(withDecay({ velocity: velocityX, clamp: across }));
      viewport.y.set(withDecay({ velocity: velocityY, clamp: down }));
    });
}

// The focus comes from the touches, since a pinch's own is not measured from the view everywhere.
function pinching(viewport: Viewport) {
  const { stage, focus } = viewport;
  return Gesture.Pinch()
    .onTouchesMove(({ allTouches: [one, other] }) => {
      if (one && other) focus.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      jumpTo(viewport, zoomed(stage, frameOf(viewport), scaleChange, focus.get()));
    });
}

/** Every callback here is a worklet, so moving the content never waits for JavaScript. */
export function panZoomGesture(
  viewport: Viewport,
  home: Region,
  { onTap, onLongPress }: TouchHandlers,
) {
  const { stage } = viewport;

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_GAP_MS)
    .onStart((point) => {
      const frame = frameOf(viewport);
      const closer = zoomed(stage, frame, DOUBLE_TAP_ZOOM, point);
      const isAtClosest = closer.width < frame.width * 1.5;
      glideTo(viewport, isAtClosest ? framing(stage, home) : closer);
    });

  const tap = Gesture.Tap()
    .withTestId('pan-zoom-tap')
    .maxDistance(TOUCH_SLOP)
    .onStart((point) => {
      if (onTap) scheduleOnRN(onTap, touchAt(stage, frameOf(viewport), point));
    });

  const longPress = Gesture.LongPress()
    .withTestId('pan-zoom-long-press')
    .enabled(!!onLongPress)
    .maxDistance(TOUCH_SLOP)
    .onStart((point) => {
      if (onLongPress) scheduleOnRN(onLongPress, touchAt(stage, frameOf(viewport), point));
    });

  return Gesture.Race(
    Gesture.Simultaneous(pinching(viewport), dragging(viewport)),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );
}
