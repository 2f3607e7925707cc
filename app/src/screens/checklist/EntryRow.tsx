import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '@/components/checklist/CheckMark';
import { ResultChoice } from '@/components/checklist/ResultChoice';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { ChecklistAnswers } from '@/hooks/useChecklistAnswers';
import type { ShownEntry } from '@/offline/outbox/overlay';
import { TOUCH_TARGET, spacing, useTheme } from '@/theme';
import { EntryWords } from './EntryWords';

interface Props {
  entry: ShownEntry;
  divided: boolean;
  /** Absent where the checklist cannot be changed. */
  answers?: ChecklistAnswers;
}

export const EntryRow = memo(function EntryRow({ entry, divided, answers }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = divided && { borderTopWidth: 1, borderTopColor: colors.border };
  const content = (
    <>
      <CheckMark done={entry.done} result={entry.result} />
      <EntryWords entry={entry} />
    </>
  );

  if (entry.kind === 'tick') {
    return (
      <Touchable
        role="checkbox"
        aria-checked={entry.done}
        disabled={!answers}
        onPress={() => answers?.toggle(entry)}
        style={[styles.entry, styles.head, line]}
      >
        {content}
      </Touchable>
    );
  }
  return (
    <View style={[styles.entry, line]}>
      <View style={styles.head}>
        {content}
        {answers && entry.done && (
          <IconButton
            icon="create-outline"
            color="tint"
            size={22}
            label={t('talk.checklist.noteOn', { text: entry.text })}
            onPress={() => answers.editNote(entry)}
          />
        )}
      </View>
      {answers && (
        <ResultChoice entry={entry} onChoose={(result) => answers.choose(entry, result)} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { gap: spacing.sm, paddingVertical: spacing.md },
  head: {
    minHeight: TOUCH_TARGET,
    boxSizing: 'content-box',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
