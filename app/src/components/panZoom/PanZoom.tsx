import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { type Region, type Size, type Stage, WHOLE, framing, stageFor, zoomed } from './geometry';
import { type TouchHandlers, panZoomGesture } from './gestures';
import { ScaledLayer } from './layers';
import { ViewportContext, frameOf, glideTo, jumpTo } from './viewport';

export interface PanZoomHandle {
  zoomBy(factor: number): void;
}

interface Props extends TouchHandlers {
  /** In the content's own pixels, which set its shape and how far it zooms. */
  contentSize: Size;
  /** What shows at first, and again whenever this changes. */
  home?: Region;
  /** Fills the content's box, and is magnified with it. */
  children?: ReactNode;
  /** Layers and controls that are drawn over the content. */
  overlay?: ReactNode;
  testID?: string;
  ref?: Ref<PanZoomHandle>;
}

const middleOf = ({ width, height }: Size) => ({ x: width / 2, y: height / 2 });

function Surface(props: Omit<Props, 'contentSize'> & { stage: Stage }) {
  const { stage, home = WHOLE, children, overlay, onTap, onLongPress, ref } = props;
  const first = framing(stage, home);
  const x = useSharedValue(first.x);
  const y = useSharedValue(first.y);
  const width = useSharedValue(first.width);
  const focus = useSharedValue(middleOf(stage));
  const viewport = useMemo(() => ({ x, y, width, focus, stage }), [x, y, width, focus, stage]);
  const gesture = useMemo(
    () => panZoomGesture(viewport, home, { onTap, onLongPress }),
    [viewport, home, onTap, onLongPress],
  );

  const zoomedBy = (factor: number) => zoomed(stage, frameOf(viewport), factor, middleOf(stage));
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => glideTo(viewport, zoomedBy(factor)),
  }));

  // A banner that comes or goes resizes the stage, and must not cost the user their place.
  const onStageChange = useEffectEvent(() => jumpTo(viewport, zoomedBy(1)));
  const onHomeChange = useEffectEvent(() => jumpTo(viewport, framing(stage, home)));
  useEffect(() => onStageChange(), [stage]);
  useEffect(() => onHomeChange(), [home, stage.aspect]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <ViewportContext value={viewport}>
          {children && <ScaledLayer layoutWidth={stage.minWidth}>{children}</ScaledLayer>}
          {overlay}
        </ViewportContext>
      </View>
    </GestureDetector>
  );
}

/** Pinch, drag and double-tap for plans, photos and the map. It fills the space that it is given. */
export function PanZoom({ contentSize: { width, height }, testID, ...surface }: Props) {
  const [size, setSize] = useState<Size>();
  const stage = useMemo(() => size && stageFor(size, { width, height }), [size, width, height]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that lies beneath another may report no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID={testID} style={styles.window} onLayout={measure}>
      {stage && <Surface stage={stage} {...surface} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
