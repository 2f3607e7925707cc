import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import type { ShownEntry } from '@/offline/outbox/overlay';
import { useConfig } from '@/store/config.store';
import { formatWhen } from '@/utils/format';

interface Props {
  entry: ShownEntry;
}

export function EntryWords({ entry }: Props) {
  const { t } = useTranslation();
  const { user } = useConfig();
  const { text, note, result, doneBy, doneByName, doneAt, late, unsent } = entry;
  const hasFailed = unsent?.state === 'failed';
  const facts = unsent
    ? [t(hasFailed ? 'talk.notSent' : 'talk.waiting')]
    : [
        result && t(`talk.checklist.${result}`),
        doneBy === user.id ? t('common.you') : doneByName,
        doneAt && formatWhen(doneAt),
        late && t('talk.late'),
      ].filter(Boolean);

  return (
    <View style={styles.words}>
      <Typography>{text}</Typography>
      {note ? (
        <Typography variant="small" color={result === 'fail' ? 'dangerText' : 'text'}>
          {note}
        </Typography>
      ) : null}
      {facts.length > 0 && (
        <Typography variant="small" color={hasFailed ? 'dangerText' : 'muted'}>
          {facts.join(' · ')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
