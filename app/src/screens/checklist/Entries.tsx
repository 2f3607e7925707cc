import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lockOf } from '@/components/checklist/checklistState';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useChecklistAnswers } from '@/hooks/useChecklistAnswers';
import { useShownDetails } from '@/hooks/useItemDetails';
import { spacing } from '@/theme';
import { EntryRow } from './EntryRow';
import { ProgressCard } from './ProgressCard';

interface Props {
  itemId: string;
}

/** Hears of unsent ticks by itself, so that the screen around it is not drawn again for each. */
export function Entries({ itemId }: Props) {
  const { t } = useTranslation();
  const details = useShownDetails(itemId);
  const answers = useChecklistAnswers(itemId);
  if (!details) return null;

  const { checklist } = details;
  const lock = lockOf(details);
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: spacing.gutter },
});
