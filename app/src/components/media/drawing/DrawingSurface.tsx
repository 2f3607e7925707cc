import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { Point, Size } from '@/components/panZoom/geometry';
import { MarkPath } from './MarkPath';
import { type Brush, type Mark, isVisible } from './marks';

interface Props {
  /** The picture's size in its own pixels. The surface keeps that shape within the space it is given. */
  size: Size;
  brush: Brush;
  marks: readonly Mark[];
  onMark: (mark: Mark) => void;
  label: string;
  /** What is drawn on. */
  children: ReactNode;
}

/** Written apart from the gesture, where each handler would become a worklet with its own `mark`. */
function followFinger(
  brush: Brush,
  scale: number,
  onChange: (mark?: Mark) => void,
  onFinish: Props['onMark'],
) {
  let mark: Mark | undefined;
  const inPicture = ({ x, y }: Point) => ({ x: x / scale, y: y / scale });
  return {
    down: (touch: Point) => onChange((mark = { ...brush, points: [inPicture(touch)] })),
    move: (touch: Point) => {
      if (mark) onChange((mark = { ...mark, points: [...mark.points, inPicture(touch)] }));
    },
    lift: () => {
      if (mark && isVisible(mark)) onFinish(mark);
      onChange((mark = undefined));
    },
  };
}

export function DrawingSurface({ size, brush, marks, onMark, label, children }: Props) {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const [underFinger, setUnderFinger] = useState<Mark>();
  const scale = Math.min(room.width / size.width, room.height / size.height);
  const shown = { width: size.width * scale, height: size.height * scale };
  const gesture = useMemo(() => {
    const finger = followFinger(brush, scale, setUnderFinger, onMark);
    return Gesture.Pan()
      .withTestId('stroke')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(finger.down)
      .onStart(finger.move)
      .onUpdate(finger.move)
      .onFinalize(finger.lift);
  }, [brush, scale, onMark]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={shown}>
          <View style={styles.layer}>{children}</View>
          <View style={styles.layer}>
            <Svg {...shown} viewBox={`0 0 ${size.width} ${size.height}`}>
              {marks.map((mark, index) => (
                <MarkPath key={index} mark={mark} />
              ))}
              {underFinger && <MarkPath mark={underFinger} />}
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
