import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { shareDraftPhoto, useDraftPhotos } from '@/hooks/useDraftPhotos';
import { useShareUnsent } from '@/hooks/useShareUnsent';
import { TOUCH_TARGET, radius, spacing } from '@/theme';

interface Props {
  draftId: string;
  text: string;
}

/** The way off the phone for a draft that the server refuses, and for each of its photos. */
export function ShareDraft({ draftId, text }: Props) {
  const { t } = useTranslation();
  const share = useShareUnsent();
  const photos = useDraftPhotos(draftId);
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('offline.unsent.sharePhoto', { number: index + 1 })}
          onPress={() => shareDraftPhoto(photo)}
        >
          <Thumbnail media={photo.payload} style={styles.photo} />
        </Touchable>
      ))}
      <Button
        variant="text"
        icon="share-outline"
        label={t('offline.unsent.share')}
        onPress={() => share(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  photo: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.field },
});
