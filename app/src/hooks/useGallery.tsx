import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/media/PermissionNotice';
import { Sheet } from '@/components/sheets/Sheet';
import type { Destination } from '@/offline/media/captures';
import { addFromGallery } from '@/offline/media/gallery';
import { useSheet } from './useSheet';

export function useGallery(destination: Destination) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [isAdding, setIsAdding] = useState(false);

  async function pick(): Promise<void> {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) {
      return sheet.open<void>(() => (
        <Sheet title={t('media.gallery')}>
          <PermissionNotice kind="photos" />
        </Sheet>
      ));
    }
    setIsAdding(true);
    await addFromGallery(destination).finally(() => setIsAdding(false));
  }

  return { pick, isAdding };
}
