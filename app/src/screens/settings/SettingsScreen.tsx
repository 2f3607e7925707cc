import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { TrackingSwitch } from '@/components/place/TrackingSwitch';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import { useUnsentCount } from '@/hooks/useUnsentCount';
import { clearCache, unregister } from '@/store/session.store';
import { spacing } from '@/theme';
import { showToast } from '@/utils/toast';
import { AccountCard } from './AccountCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const count = useUnsentCount();

  async function askToClearCache() {
    const isSure = await confirm({
      title: t('settings.clearCacheTitle'),
      message: t('settings.clearCacheMessage'),
      confirmLabel: t('settings.clearCache'),
    });
    if (!isSure) return;
    await clearCache();
    showToast(t('settings.cacheCleared'));
  }

  async function askToUnregister() {
    const warning = count > 0 ? `${t('settings.unsentWarning', { count })}\n\n` : '';
    const isSure = await confirm({
      title: t('settings.unregisterTitle'),
      message: warning + t('settings.unregisterMessage'),
      confirmLabel: t('settings.unregister'),
      destructive: true,
    });
    if (isSure) await unregister();
  }

  return (
    <Screen scroll title={t('settings.title')} back={false}>
      <AccountCard />
      <Typography role="heading" variant="label" color="muted" style={styles.section}>
        {t('settings.thisPhone')}
      </Typography>
      <Card flush>
        <TrackingSwitch />
        <ListRow
          divided
          icon="cloud-upload-outline"
          title={t('settings.unsent')}
          subtitle={count > 0 ? t('settings.waiting', { count }) : t('settings.allSent')}
          onPress={() => navigation.navigate('UnsentWork')}
        />
        <ListRow
          divided
          icon="trash-bin-outline"
          title={t('settings.clearCache')}
          subtitle={t('settings.clearCacheHint')}
          onPress={askToClearCache}
        />
      </Card>
      <Card flush>
        <ListRow
          destructive
          icon="log-out-outline"
          title={t('settings.unregister')}
          subtitle={t('settings.unregisterHint')}
          onPress={askToUnregister}
        />
      </Card>
      <View style={styles.version}>
        <BrandMark size={20} />
        <Typography variant="small" color="muted">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Typography>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
