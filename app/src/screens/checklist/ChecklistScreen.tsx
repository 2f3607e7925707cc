import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemPartFallback } from '@/components/ItemPartFallback';
import { lockOf } from '@/components/checklist/checklistState';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useChecklistAnswers } from '@/hooks/useChecklistAnswers';
import { useItemDetails } from '@/hooks/useItemDetails';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { EntryRow } from './EntryRow';
import { ProgressCard } from './ProgressCard';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const state = useItemDetails(itemId);
  const answers = useChecklistAnswers(itemId);
  const title = t('talk.checklist.title');
  if (!state.details || !state.hasParts) return <ItemPartFallback title={title} state={state} />;

  const { checklist } = state.details;
  const lock = lockOf(state.details);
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
      <ProgressCard itemId={itemId} checklist={checklist} />
      {lock && <Notice icon="lock-closed-outline" message={t(`talk.checklist.${lock}`)} />}
      <Card flush style={styles.entries}>
        {checklist.map((entry, index) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            divided={index > 0}
            answers={lock ? undefined : answers}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: spacing.gutter },
});
