import { LIMITS } from '@pindocket/contract';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { CameraMode, CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FailedWorkButton } from '@/components/offline/FailedWorkButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useCamera } from '@/hooks/useCamera';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { navigationRef } from '@/navigation/navigationRef';
import type { ScreenProps } from '@/navigation/types';
import { TOUCH_TARGET, spacing, useTheme } from '@/theme';
import { formatDuration } from '@/utils/formatDuration';
import { showError, showToast } from '@/utils/toast';
import { ModeSwitch } from './ModeSwitch';
import { Shutter } from './Shutter';
import { Viewfinder } from './Viewfinder';

const ON_STAGE = { color: 'onStage', fill: 'brandWell' } as const;

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { destination, oneShot } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const view = useRef<CameraView>(null);
  const { takePhoto, film, saveAgain, filming, elapsedMs, isSaving } = useCamera(view, destination);
  const [mode, setMode] = useState<CameraMode>('picture');
  const [isReady, setIsReady] = useState(false);
  const [isLit, setIsLit] = useState(false);
  const [isFront, setIsFront] = useState(false);
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const lastPhotoId = photoIds.at(-1);

  // Leaving would lose the clip, so it stops the recording, and waits until that is saved.
  usePreventRemove(!!filming || (isSaving && mode === 'video'), () => filming?.stop());
  const leave = useDiscardGuard(
    !!saveAgain,
    t(mode === 'video' ? 'media.discardRecording' : 'media.discardPhoto'),
  );

  function afterVideo(videoId?: string) {
    if (videoId) showToast(t('media.videoSaved'));
  }

  function afterPhoto(photoId?: string) {
    if (!photoId) return;
    if (!oneShot) return setPhotoIds((before) => [...before, photoId]);
    leave();
    const onPress = () => navigationRef.navigate('Annotate', { destination, photoId });
    showToast(t('media.photoSaved'), { action: { label: t('media.annotate'), onPress } });
  }

  const presses = {
    takePhoto: () => takePhoto().then(afterPhoto),
    startRecording: () => void film().then(afterVideo, showError),
    stopRecording: () => filming?.stop(),
  };
  const videoPress = filming ? 'stopRecording' : 'startRecording';
  const press = mode === 'picture' ? 'takePhoto' : videoPress;
  const timer = {
    elapsed: formatDuration(elapsedMs),
    limit: formatDuration(LIMITS.videoSeconds * 1000),
  };
  const tally = lastPhotoId && t('media.photosSaved', { count: photoIds.length });

  return (
    <SafeAreaView style={[styles.stage, { backgroundColor: colors.stage }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.bar}>
        <IconButton
          {...ON_STAGE}
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Typography role={mode === 'video' ? 'timer' : 'status'} variant="strong" color="onStage">
          {mode === 'video' ? t('media.timer', timer) : tally}
        </Typography>
        <IconButton
          {...ON_STAGE}
          icon={isLit ? 'flashlight' : 'flashlight-outline'}
          label={t(isLit ? 'media.lightOff' : 'media.lightOn')}
          onPress={() => setIsLit(!isLit)}
        />
      </View>
      <Viewfinder
        ref={view}
        mode={mode}
        facing={isFront ? 'front' : 'back'}
        enableTorch={isLit && isReady}
        onReadyChange={setIsReady}
      >
        {saveAgain && (
          <View style={styles.unsaved}>
            <Notice tone="danger" message={t('media.notSavedYet')} />
            <Button
              variant="accent"
              label={t('media.saveAgain')}
              loading={isSaving}
              onPress={() => saveAgain().then(mode === 'video' ? afterVideo : afterPhoto)}
            />
          </View>
        )}
        {lastPhotoId && mode === 'picture' && !saveAgain && (
          <Button
            variant="accent"
            icon="brush-outline"
            label={t('media.annotate')}
            onPress={() => navigation.replace('Annotate', { destination, photoId: lastPhotoId })}
            style={styles.offer}
          />
        )}
      </Viewfinder>
      {'itemId' in destination && (
        <ModeSwitch
          mode={mode}
          disabled={!!filming || isSaving || !!saveAgain}
          onChange={setMode}
        />
      )}
      <View style={[styles.bar, styles.foot]}>
        <View style={styles.slot}>{!filming && <FailedWorkButton />}</View>
        <Shutter
          does={press}
          isBusy={isSaving}
          disabled={!isReady || !!saveAgain}
          onPress={presses[press]}
        />
        <IconButton
          {...ON_STAGE}
          icon="camera-reverse-outline"
          label={t('media.flip')}
          disabled={!!filming}
          onPress={() => setIsFront(!isFront)}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  foot: { paddingHorizontal: spacing.xxl },
  offer: { position: 'absolute', bottom: spacing.gutter, alignSelf: 'center' },
  unsaved: {
    position: 'absolute',
    bottom: spacing.gutter,
    start: spacing.gutter,
    end: spacing.gutter,
    gap: spacing.sm,
  },
  slot: { width: TOUCH_TARGET },
});
