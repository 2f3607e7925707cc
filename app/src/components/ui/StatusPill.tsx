import type { ServiceConfig, Tone } from '@pindocket/contract';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, useTheme } from '@/theme';
import { Typography } from './Typography';

export const toneOf = (
  service: Pick<ServiceConfig, 'statuses'> | undefined,
  status: string,
): Tone => service?.statuses.find(({ name }) => name === status)?.tone ?? 'neutral';

interface Props {
  label: string;
  tone: Tone;
}

export function StatusPill({ label, tone }: Props) {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Typography variant="caption" numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1, fontFamily: fonts.semibold, textTransform: 'uppercase' },
});
