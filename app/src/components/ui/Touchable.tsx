import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { type PressHandler, useSinglePress } from '@/hooks/useSinglePress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: shows that it is pressed, and runs one press at a time. */
export function Touchable({ onPress, style, ...pressable }: TouchableProps) {
  const press = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
