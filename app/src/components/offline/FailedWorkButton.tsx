import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnsentCounts } from '@/hooks/useUnsentCount';

/** Tells of failed work on a screen where the banner's coming would move what is under the finger. */
export function FailedWorkButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { failed } = useUnsentCounts({ withWaiting: false });
  if (failed === 0) return null;
  return (
    <IconButton
      icon="alert-circle-outline"
      color="onPrimary"
      fill="dangerStrong"
      label={t('offline.banner.failed', { count: failed })}
      accessibilityHint={t('offline.banner.hint')}
      onPress={() => navigation.navigate('UnsentWork')}
    />
  );
}
