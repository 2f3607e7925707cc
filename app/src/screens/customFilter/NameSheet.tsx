import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useSinglePress } from '@/hooks/useSinglePress';
import { type SavedFilter, useSavedFilters } from '@/store/savedFilters.store';
import type { CustomFilter } from '@/utils/filterRows';

/** A name has to fit on a chip. */
const NAME_LENGTH = 40;

interface Props {
  serviceId: string;
  filter: CustomFilter;
  initialName?: string;
  onSaved: (filter: SavedFilter) => void;
}

export function NameSheet({ serviceId, filter, initialName = '', onSaved }: Props) {
  const { t } = useTranslation();
  const saved = useSavedFilters(serviceId);
  const [typed, setTyped] = useState(initialName);
  const [hasTried, setHasTried] = useState(false);
  const name = typed.trim();

  const save = useSinglePress(async () => {
    setHasTried(true);
    if (name) onSaved(await saved.save(name, filter));
  });

  return (
    <Sheet title={t('filter.save')} footer={<Button label={t('common.save')} onPress={save} />}>
      <TextField
        label={t('filter.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        maxLength={NAME_LENGTH}
        enterKeyHint="done"
        autoFocus
        hint={t(saved.named(name) ? 'filter.nameTaken' : 'filter.nameHint')}
        error={hasTried && !name ? t('filter.needsName') : undefined}
      />
    </Sheet>
  );
}
