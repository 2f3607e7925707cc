import { type DataItem, type Values, isPeopleField, routes } from '@pindocket/contract';
import { useState } from 'react';
import { request } from '@/api/client';
import { DialogForm } from '@/components/form/DialogForm';
import { FieldInput } from '@/components/form/FieldInput';
import { SelectField } from '@/components/form/SelectField';
import { useDraft } from '@/hooks/useDraft';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { counted } from '@/utils/format';
import { fieldOptions } from '@/utils/options';

interface Props {
  items: DataItem[];
  onClose: () => void;
}

export function SetFieldDialog({ items, onClose }: Props) {
  const service = useService();
  const { user } = useSession();
  const fields = service.fields.filter(
    ({ key, editable }) => key !== service.tagField && (editable || user.admin),
  );
  const [key, setKey] = useState((fields.find(isPeopleField) ?? fields[0])?.key ?? '');
  const field = fields.find((candidate) => candidate.key === key);
  const draft = useDraft<Values>({});
  const value = draft.value[key] ?? null;

  async function save(idempotencyKey: string) {
    const body = {
      items: items.map(({ id, version }) => ({ id, version })),
      values: { [key]: value },
    };
    const { count } = await request(routes.changeItems, { body, idempotencyKey });
    return `${counted(count, 'item')} updated`;
  }

  return (
    <DialogForm
      title={`Set a field on ${counted(items.length, 'item')}`}
      submitLabel={value === null ? 'Clear on all' : 'Set on all'}
      draft={draft}
      submit={save}
      onClose={onClose}
    >
      <SelectField
        label="Field"
        required
        options={fieldOptions(fields)}
        bind={{ value: key, set: (chosen = '') => setKey(chosen) }}
      />
      {field && (
        <FieldInput key={key} label={field.label} field={field} bind={draft.bind.at(key)} />
      )}
    </DialogForm>
  );
}
