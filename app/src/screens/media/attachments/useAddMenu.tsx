import { LIMITS } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useGallery } from '@/hooks/useGallery';
import { useSheet } from '@/hooks/useSheet';

export function useAddMenu(itemId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const gallery = useGallery({ itemId });

  const ways = {
    camera: () => navigation.navigate('Camera', { destination: { itemId } }),
    gallery: gallery.pick,
    voice: () => navigation.navigate('RecordVoice', { itemId }),
    signature: () => navigation.navigate('Signature', { itemId }),
  };
  const voiceHint = t('media.recordVoiceHint', { minutes: LIMITS.voiceSeconds / 60 });
  const options = [
    {
      value: 'camera',
      icon: 'camera-outline',
      label: t('media.camera'),
      hint: t('media.cameraHint'),
    },
    {
      value: 'gallery',
      icon: 'images-outline',
      label: t('media.gallery'),
      hint: t('media.galleryHint'),
    },
    { value: 'voice', icon: 'mic-outline', label: t('media.recordVoice'), hint: voiceHint },
    {
      value: 'signature',
      icon: 'create-outline',
      label: t('media.types.signature'),
      hint: t('media.signatureHint'),
    },
  ] as const;

  async function open() {
    const way = await sheet.open<keyof typeof ways>((close) => (
      <OptionSheet title={t('media.add')} options={options} onPick={close} />
    ));
    if (way) await ways[way]();
  }

  return { open, isAdding: gallery.isAdding };
}
