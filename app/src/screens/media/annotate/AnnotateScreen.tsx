import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawingSurface } from '@/components/media/drawing/DrawingSurface';
import type { Tool } from '@/components/media/drawing/marks';
import { useMarks } from '@/components/media/drawing/useMarks';
import { useSnapshot } from '@/components/media/drawing/useSnapshot';
import { FailedWorkButton } from '@/components/offline/FailedWorkButton';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { type Picture, saveSnapshot } from '@/device/media/pictures';
import { useCaptures } from '@/hooks/useCaptures';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePhotoToAnnotate } from '@/hooks/usePhotoToAnnotate';
import type { ScreenProps } from '@/navigation/types';
import { useTheme } from '@/theme';
import { mediaColors } from '@/theme/media';
import { showToast } from '@/utils/toast';
import { BrushBar, type Ink } from './BrushBar';
import { cutIntoTiles } from './tiles';

/** A line's thickness as a part of the photo's long edge. */
const THICKNESS = 1 / 120;

export function AnnotateScreen({ navigation, route }: ScreenProps<'Annotate'>) {
  const { destination, photoId } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photo, error, retry } = usePhotoToAnnotate(destination, photoId);
  const { savePhoto } = useCaptures(destination);
  const { marks, add, undo } = useMarks();
  const { snapshot, hiddenCopy } = useSnapshot();
  const leave = useDiscardGuard(marks.length > 0, t('media.discardMarks'));
  const [tool, setTool] = useState<Tool>('pen');
  const [ink, setInk] = useState<Ink>('red');
  const thickness = photo ? Math.max(photo.width, photo.height) * THICKNESS : 0;
  const brush = useMemo(
    () => ({ tool, colour: mediaColors[ink], thickness }),
    [tool, ink, thickness],
  );

  function showInViewer(attachmentId: string) {
    const beneath = navigation.getState().routes.at(-2);
    if (beneath?.name !== 'Attachment') return;
    navigation.dispatch({ ...CommonActions.setParams({ attachmentId }), source: beneath.key });
  }

  const save = useMutation({
    async mutationFn(original: Picture) {
      const burnt = await snapshot({ size: original, marks, tiles: await cutIntoTiles(original) });
      showInViewer(await savePhoto(await saveSnapshot(burnt, original, 'photo'), photoId));
      showToast(t('media.annotationSaved'));
      leave();
    },
  });

  if (!photo) {
    return (
      <Screen title={t('media.annotateTitle')} banner={false}>
        {error ? <ErrorState error={error} onRetry={() => retry()} /> : <Loading />}
      </Screen>
    );
  }

  const isBlank = marks.length === 0;
  return (
    <Screen
      title={t('media.annotateTitle')}
      // A banner that came or went would move the photo under the finger.
      banner={false}
      actions={
        <>
          <FailedWorkButton />
          <IconButton
            icon="arrow-undo-outline"
            label={t('media.undo')}
            disabled={isBlank}
            onPress={undo}
          />
        </>
      }
      footer={
        <>
          <BrushBar tool={tool} ink={ink} onTool={setTool} onInk={setInk} />
          <Button
            label={t('media.saveCopy')}
            disabled={isBlank}
            loading={save.isPending}
            onPress={() => save.mutateAsync(photo)}
          />
        </>
      }
      contentStyle={styles.clipped}
    >
      {hiddenCopy}
      <View
        style={[styles.fill, { backgroundColor: colors.stage }, save.isPending && styles.frozen]}
      >
        <DrawingSurface
          size={photo}
          brush={brush}
          marks={marks}
          onMark={add}
          label={t('media.photoToMark')}
        >
          <Image source={photo.uri} accessibilityLabel="" cachePolicy="none" style={styles.fill} />
        </DrawingSurface>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clipped: { overflow: 'hidden' },
  frozen: { pointerEvents: 'none' },
});
