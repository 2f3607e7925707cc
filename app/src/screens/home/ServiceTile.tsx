import type { ServiceConfig } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { serviceIcon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { inSentence } from '@/utils/format';
import { type HomeCount, amountOf } from './homeCounts';

interface Props {
  service: ServiceConfig;
  count: HomeCount | undefined;
  onPress: () => void;
}

export function ServiceTile({ service, count, onPress }: Props) {
  const { t } = useTranslation();
  const subtitle =
    count?.count === undefined
      ? service.description
      : t('home.tileCount', { amount: amountOf(count), preset: inSentence(count.preset.name) });
  return (
    <Card
      testID="service-tile"
      aria-label={service.name}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.tile}
    >
      <Avatar square icon={serviceIcon(service.icon)} />
      <Typography variant="strong" numberOfLines={2} style={styles.name}>
        {service.name}
      </Typography>
      <Typography variant="small" color="muted" numberOfLines={2}>
        {subtitle}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: 14, paddingEnd: spacing.sm },
  name: { marginTop: spacing.md },
});
