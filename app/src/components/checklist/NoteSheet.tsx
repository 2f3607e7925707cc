import { type ChecklistEntry, LIMITS } from '@pindocket/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TextField } from '@/components/ui/TextField';

export type AfterNote = 'done' | 'clear' | 'remedial';

interface Props {
  entry: ChecklistEntry;
  offersRemedial: boolean;
  onType: (note: string) => void;
  onClose: (next: AfterNote) => void;
}

export function NoteSheet({ entry, offersRemedial, onType, onClose }: Props) {
  const { t } = useTranslation();
  const [note, setNote] = useState(entry.note ?? '');
  const hasFailed = entry.result === 'fail';
  return (
    <Sheet
      title={t(hasFailed ? 'talk.checklist.failedTitle' : 'talk.checklist.note')}
      subtitle={entry.text}
    >
      <TextField
        autoFocus
        multiline
        label={t(hasFailed ? 'talk.checklist.whatIsWrong' : 'talk.checklist.note')}
        maxLength={LIMITS.noteLength}
        value={note}
        onChangeText={(typed) => {
          setNote(typed);
          onType(typed);
        }}
      />
      {/* Not in the footer: above a keyboard, two fixed rows would leave the note no room. */}
      {offersRemedial && (
        <Button
          icon="construct-outline"
          label={t('talk.checklist.remedial')}
          onPress={() => onClose('remedial')}
        />
      )}
      <ButtonRow>
        <Button
          grow
          variant="outline"
          label={t('talk.checklist.clear')}
          onPress={() => onClose('clear')}
        />
        <Button
          grow
          variant={offersRemedial ? 'outline' : 'primary'}
          label={t('common.done')}
          onPress={() => onClose('done')}
        />
      </ButtonRow>
    </Sheet>
  );
}
