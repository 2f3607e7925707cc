import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from '@/components/ui/ListRow';
import { useTracking } from '@/hooks/useTracking';
import { radius, useTheme } from '@/theme';

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;

interface Props {
  /** Draws a line above the row. */
  divided?: boolean;
}

/** The whole row is the switch, for a gloved thumb. Its track is only a picture. */
export function TrackingSwitch({ divided }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isOn, status, toggle } = useTracking();
  const slid = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      divided={divided}
      icon="navigate-outline"
      title={t('place.tracking.title')}
      subtitle={t(`place.tracking.${status}`)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.tint : colors.outline }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, slid]} />
        </View>
      }
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB + TRAVEL + 2 * RIM, padding: RIM, borderRadius: radius.round },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.round },
});
