import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirm } from '@/hooks/useConfirm';
import { removeDraftPhoto, useDraftPhotos } from '@/hooks/useDraftPhotos';
import { useGallery } from '@/hooks/useGallery';
import type { DraftPhoto } from '@/offline/media/draftPhotos';
import { TOUCH_TARGET, radius, spacing, useTheme } from '@/theme';
import { Thumbnail } from './Thumbnail';

interface Props {
  draftId: string;
  /** Android may kill the app behind the gallery, and the photos must find their draft afterwards. */
  storeDraft: () => Promise<void>;
}

/** The photos of an item that is still being written. */
export function DraftPhotos({ draftId, storeDraft }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const destination = { draftId };
  const photos = useDraftPhotos(draftId);
  const gallery = useGallery(destination);

  async function remove(photo: DraftPhoto) {
    const question = { title: t('media.removePhoto'), confirmLabel: t('media.remove') };
    if (await confirm({ ...question, destructive: true })) await removeDraftPhoto(photo);
  }

  return (
    <Card style={styles.card}>
      <View>
        <Typography role="heading" variant="strong">
          {t('media.photos')}
        </Typography>
        <Typography variant="small" color="muted">
          {t('media.draftPhotosHint')}
        </Typography>
      </View>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <Touchable
                aria-label={t('media.annotateNumbered', { number: index + 1 })}
                onPress={() => navigation.navigate('Annotate', { destination, photoId: photo.id })}
              >
                <Thumbnail media={photo.payload} style={styles.photo} />
              </Touchable>
              <Touchable
                aria-label={t('media.removeNumbered', { number: index + 1 })}
                onPress={() => remove(photo)}
                style={styles.remove}
              >
                <View style={[styles.cross, { backgroundColor: colors.scrim }]}>
                  <Icon name="close" size={18} color="onStage" />
                </View>
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <ButtonRow>
        <Button
          grow
          variant="outline"
          icon="camera-outline"
          label={t('media.camera')}
          onPress={() => navigation.navigate('Camera', { destination, oneShot: true })}
        />
        <Button
          grow
          variant="outline"
          icon="images-outline"
          label={t('media.gallery')}
          loading={gallery.isAdding}
          onPress={() => storeDraft().then(gallery.pick)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 102, height: 102, borderRadius: radius.field },
  remove: {
    position: 'absolute',
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  cross: { padding: spacing.xs, borderRadius: radius.round },
});
