import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { getAdapters } from '@/device/adapters';
import type { PressHandler } from '@/hooks/useSinglePress';
import { spacing } from '@/theme';

const ICONS = {
  camera: 'camera-outline',
  microphone: 'mic-off-outline',
  photos: 'images-outline',
  location: 'location-outline',
} as const;

interface Props {
  kind: keyof typeof ICONS;
  onRetry?: PressHandler;
}

/** Says why a refused permission is needed, and leads to where it is granted. */
export function PermissionNotice({ kind, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <Avatar icon={ICONS[kind]} />
        <View style={styles.words}>
          <Typography variant="strong">{t(`media.permissions.${kind}.title`)}</Typography>
          <Typography variant="small" color="muted">
            {t(`media.permissions.${kind}.reason`)}
          </Typography>
        </View>
      </View>
      <Button
        label={t('media.openSettings')}
        icon="settings-outline"
        onPress={() => getAdapters().openSettings()}
      />
      {onRetry && <Button variant="text" label={t('common.retry')} onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  explanation: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
