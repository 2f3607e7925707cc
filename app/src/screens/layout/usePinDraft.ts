import type { LayoutPin } from '@pindocket/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/useConfirm';
import { useOutbox } from '@/hooks/useOutbox';
import { showToast } from '@/utils/toast';

/** A pin that was dropped and not yet saved. Leaving the screen asks before it is lost. */
export function usePinDraft(itemId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const [draft, setDraft] = useState<LayoutPin>();

  usePreventRemove(draft !== undefined, ({ data }) => {
    void confirm({
      title: t('place.layout.discardTitle'),
      message: t('place.layout.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    }).then((discards) => discards && navigation.dispatch(data.action));
  });

  function drop(pin: LayoutPin) {
    setDraft(pin);
    impactAsync().catch(() => undefined);
  }

  async function save() {
    if (!draft) return;
    await outbox.queuePin(itemId, draft);
    setDraft((latest) => (latest === draft ? undefined : latest));
    showToast(t('place.layout.saved'));
  }

  return { draft, drop, save };
}
