import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useConfig } from '@/store/config.store';
import { radius, spacing, useTheme } from '@/theme';
import { type HomeCount, amountOf } from './homeCounts';

/** Room for "Overdue". With large type, fewer counts share a row and no word is broken. */
const LEAST_COUNT_WIDTH = 72;

function partOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface Props {
  counts: readonly HomeCount[];
  onOpen: (count: HomeCount) => void;
  isRefreshing: boolean;
  onRefresh: () => unknown;
}

export function GreetingCard({ counts, onOpen, isRefreshing, onRefresh }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { installation, user } = useConfig();
  const sharesName = ({ preset }: HomeCount) =>
    counts.some((other) => other.preset !== preset && other.preset.name === preset.name);

  return (
    <LinearGradient
      colors={[colors.brand, colors.brandDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View>
        <Typography variant="small" color="onBrandMuted" numberOfLines={1} style={styles.site}>
          {installation.name}
        </Typography>
        <Typography role="heading" variant="title" color="onBrand" numberOfLines={3}>
          {t(`home.${partOfDay()}`, { name: user.name.replace(/\s.*/, '') })}
        </Typography>
        <IconButton
          icon="refresh-outline"
          size={22}
          color="onBrandMuted"
          label={t('common.refresh')}
          loading={isRefreshing}
          onPress={onRefresh}
          style={styles.refresh}
        />
      </View>
      {counts.length > 0 && (
        <View style={styles.counts}>
          {counts.map((entry) => {
            const { service, preset, count } = entry;
            return (
              <Touchable
                key={`${service.id}/${preset.id}`}
                aria-label={t('home.count', {
                  preset: preset.name,
                  service: service.name,
                  amount: amountOf(entry),
                })}
                onPress={() => onOpen(entry)}
                style={[
                  styles.count,
                  counts.length === 4 && styles.half,
                  { minWidth: LEAST_COUNT_WIDTH * fontScale, backgroundColor: colors.brandWell },
                ]}
              >
                <Typography
                  variant="title"
                  color={preset.home === 'warning' && count ? 'onBrandAccent' : 'onBrand'}
                >
                  {amountOf(entry)}
                </Typography>
                <Typography variant="small" color="onBrand" centered numberOfLines={2}>
                  {preset.name}
                </Typography>
                {sharesName(entry) && (
                  <Typography variant="caption" color="onBrandMuted" numberOfLines={1}>
                    {service.name}
                  </Typography>
                )}
              </Touchable>
            );
          })}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, padding: spacing.lg, borderRadius: radius.card },
  site: { marginEnd: spacing.xxl },
  refresh: { position: 'absolute', top: -spacing.gutter, end: -spacing.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  half: { flexBasis: '45%' },
});
