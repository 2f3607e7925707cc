import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { useDraftReview } from '@/hooks/details/useDraftReview';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDraftsStore } from '@/store/drafts.store';
import { spacing } from '@/theme';
import { DraftCards } from './DraftCards';

/** The one list in which every draft is reviewed and sent. It draws nothing while there is none. */
export function DraftsSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const drafts = useDraftsStore((state) => state.drafts);
  const { sendAll, isBusy } = useDraftReview();
  if (drafts.length === 0) return null;

  return (
    <View style={styles.section}>
      <View>
        <Typography role="heading" variant="heading">
          {t('details.drafts.title')}
        </Typography>
        <Typography variant="small" color="muted">
          {t(`details.drafts.${isOnline ? 'hint' : 'hintOffline'}`)}
        </Typography>
      </View>
      {isOnline && drafts.length > 1 && (
        <Button
          icon="paper-plane-outline"
          label={t('details.drafts.send', { count: drafts.length })}
          loading={isBusy}
          onPress={() => sendAll(drafts)}
        />
      )}
      <DraftCards drafts={drafts} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
