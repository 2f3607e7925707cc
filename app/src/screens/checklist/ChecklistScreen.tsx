import { useTranslation } from 'react-i18next';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useEntry, useItemFetch } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { Entries } from './Entries';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const state = useItemFetch(itemId);
  const checklist = useEntry(itemId)?.parts?.checklist;
  const title = t('talk.checklist.title');
  if (!checklist) return <ItemPartFallback title={title} state={state} />;

  if (checklist.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="checkbox-outline"
          title={t('talk.checklist.empty')}
          message={t('talk.checklist.emptyNext')}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll title={title}>
      <Entries itemId={itemId} />
    </Screen>
  );
}
