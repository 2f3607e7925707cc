import type { DataItem } from '@pindocket/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Typography } from '@/components/ui/Typography';
import { useService } from '@/store/config.store';
import { fonts, radius, spacing, useTheme } from '@/theme';
import { compareWithServer } from '@/utils/drafts/conflictRows';
import type { ItemDraft } from '@/utils/drafts/draft';

export type ConflictChoice = 'overwrite' | 'discard';

interface Props {
  draft: ItemDraft;
  theirs: DataItem;
  onChoose: (choice: ConflictChoice) => void;
}

export function ConflictSheet({ draft, theirs, onChoose }: Props) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { rows, note } = compareWithServer(
    draft,
    theirs,
    useService(draft.serviceId)?.fields ?? [],
  );
  const action = draft.kind === 'action' ? draft.action.label : undefined;
  const sides = [
    { side: 'theirs', heading: t('details.conflict.theirs'), fill: colors.readOnly },
    {
      side: 'yours',
      heading: t(`details.conflict.${action ? 'seen' : 'yours'}`),
      fill: tones.warning.fill,
    },
  ] as const;

  return (
    <Sheet
      title={action ? t('details.conflict.actionTitle', { action }) : t('details.conflict.title')}
      subtitle={note}
      footer={
        <ButtonRow>
          <Button
            grow
            variant="outline"
            label={t('common.discard')}
            onPress={() => onChoose('discard')}
          />
          <Button
            grow
            label={t(`details.conflict.${action ? 'goOn' : 'overwrite'}`)}
            onPress={() => onChoose('overwrite')}
          />
        </ButtonRow>
      }
    >
      {rows.length > 0 && (
        <View aria-hidden style={styles.row}>
          {sides.map(({ side, heading }) => (
            <Typography key={side} variant="label" color="muted" style={styles.half}>
              {heading}
            </Typography>
          ))}
        </View>
      )}
      {rows.map((row) => (
        <View key={row.key} style={styles.row}>
          {sides.map(({ side, heading, fill }) => (
            <View
              key={side}
              accessible
              role="group"
              aria-label={`${heading}, ${row.label}: ${row[side] || t('details.empty')}`}
              style={[styles.half, styles.value, { backgroundColor: fill }]}
            >
              <Typography variant="small" color="readOnlyText">
                {row.label}
              </Typography>
              <Typography selectable style={styles.words}>
                {row[side] || '—'}
              </Typography>
            </View>
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
  value: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radius.field },
  words: { fontFamily: fonts.medium },
});
