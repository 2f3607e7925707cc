import type { LayoutPin } from '@pindocket/contract';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOutbox } from '@/hooks/useOutbox';
import { showToast } from '@/utils/toast';

/** A pin that was dropped and not yet saved. Leaving the screen asks before it is lost. */
export function usePinDraft(itemId: string) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [draft, setDraft] = useState<LayoutPin>();

  useDiscardGuard(draft !== undefined, t('place.layout.discardTitle'));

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
