import type { ItemDetails } from '@pindocket/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChecklistAnswers } from '@/hooks/useChecklistAnswers';
import { spacing } from '@/theme';
import { CheckMark } from './CheckMark';
import { ResultChoice } from './ResultChoice';
import { lockOf, progressOf } from './checklistState';

const DOUBLE_TAP_MS = 400;

function Words({ caption, text }: { caption: string; text: string }) {
  return (
    <View style={styles.words}>
      <Typography variant="small" color="muted">
        {caption}
      </Typography>
      <Typography>{text}</Typography>
    </View>
  );
}

interface Props {
  details: ItemDetails;
}

export function NextTodoCard({ details }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { item, checklist } = details;
  const { toggle, choose } = useChecklistAnswers(item.id);

  // The next to-do appears under the same finger, and a double tap must not answer it unread.
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setIsResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  function rest(answering: Promise<unknown>) {
    setIsResting(true);
    return answering;
  }

  if (checklist.length === 0 || lockOf(details)) return null;
  const entry = checklist.find(({ done }) => !done);
  const { done, failed, total } = progressOf(checklist);
  if (!entry) {
    return (
      <Card
        onPress={() => navigation.navigate('Checklist', { itemId: item.id })}
        style={styles.row}
      >
        <CheckMark done />
        <Words
          caption={t('talk.checklist.finished')}
          text={t('talk.checklist.progress', { done, total })}
        />
        {failed > 0 && (
          <View>
            <StatusPill tone="danger" label={t('talk.checklist.failed', { count: failed })} />
          </View>
        )}
      </Card>
    );
  }
  if (entry.kind === 'result') {
    const place = checklist.indexOf(entry) + 1;
    return (
      <Card style={styles.check}>
        <Words caption={t('talk.checklist.nextCheck', { place, total })} text={entry.text} />
        <ResultChoice
          entry={entry}
          disabled={isResting}
          onChoose={(result) => rest(choose(entry, result))}
        />
      </Card>
    );
  }
  return (
    <Card flush>
      <Touchable
        role="checkbox"
        aria-checked={false}
        aria-label={entry.text}
        disabled={isResting}
        onPress={() => rest(toggle(entry))}
        style={styles.row}
      >
        <CheckMark done={false} />
        <Words caption={t('talk.checklist.next')} text={entry.text} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  check: { gap: spacing.md, padding: 14 },
  words: { flexGrow: 1, flexShrink: 1 },
});
