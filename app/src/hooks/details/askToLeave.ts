import { t } from '@/i18n';
import { ask } from '@/store/dialog.store';
import { keepDraft } from '@/store/drafts.store';
import type { Draft } from '@/utils/drafts/draft';

/** Asks what is to become of unsaved typing, and keeps it if so. `undefined` means that the user stays. */
export async function askToLeave(typed: Draft): Promise<'keep' | 'discard' | undefined> {
  const choice = await ask({
    title: t('details.leave.title'),
    message: t('details.leave.message'),
    options: [
      { value: 'keep', label: t('details.drafts.keep') },
      { value: 'discard', label: t('common.discard'), destructive: true },
    ],
    cancelLabel: t('details.leave.keepEditing'),
  });
  if (choice === 'keep') await keepDraft(typed);
  return choice;
}
