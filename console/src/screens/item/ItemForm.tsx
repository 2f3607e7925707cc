import { Table } from '@mantine/core';
import { type DataItem, type ItemDetails, Problem, changedValues } from '@pindocket/contract';
import { useMutation } from '@tanstack/react-query';
import { editsBetween, saveItem } from '@/api/items.api';
import { PageForm } from '@/components/form/PageForm';
import { Refusal } from '@/components/form/Refusal';
import type { useDraft } from '@/hooks/useDraft';
import { useService } from '@/hooks/useService';
import { confirmLoss, showDone } from '@/utils/feedback';
import { formatField, formatValue } from '@/utils/format';
import { ItemFields } from './ItemFields';

interface Props {
  details: ItemDetails;
  draft: ReturnType<typeof useDraft<DataItem>>;
}

export function ItemForm({ details: { item, rights }, draft }: Props) {
  const { fields } = useService();
  const edits = editsBetween(draft.base.values, draft.value.values);

  const mayOverwrite = (theirs: DataItem) =>
    confirmLoss({
      title: 'This item changed while you edited',
      message: (
        <Table
          horizontalSpacing="xs"
          className="written"
          data={{
            head: ['Field', 'Now saved', 'Yours'],
            body: fields
              .filter(({ key }) => key in edits)
              .map((field) => [
                field.label,
                formatField(theirs, field),
                formatValue(edits[field.key], field),
              ]),
            caption: 'Only these fields are written. Other changes stay.',
          }}
        />
      ),
      confirm: 'Overwrite',
      cancel: 'Keep editing',
    });

  async function saveOver(saved: DataItem): Promise<boolean> {
    try {
      await saveItem(saved, edits);
      return true;
    } catch (error) {
      if (!(error instanceof Problem && error.item)) throw error;
      const isThereAlready = Object.keys(changedValues(error.item.values, edits)).length === 0;
      return isThereAlready || ((await mayOverwrite(error.item)) && saveOver(error.item));
    }
  }

  const saving = useMutation({
    mutationFn: () => saveOver(draft.base),
    onError: (error) => draft.showFaultsOf(error, 'values.'),
    onSuccess: (isSaved) => {
      if (!isSaved) return;
      draft.reset();
      showDone('Saved');
    },
  });

  return (
    <PageForm
      isEdited={draft.isEdited}
      isSaving={saving.isPending}
      onSave={() => saving.mutate()}
      onDiscard={() => {
        draft.reset();
        saving.reset();
      }}
    >
      <Refusal error={saving.error} />
      <ItemFields bind={draft.bind.at('values')} item={item} mayEdit={rights.edit} />
    </PageForm>
  );
}
