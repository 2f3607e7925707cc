import { useEffect, useEffectEvent } from 'react';
import { FormFields } from '@/components/fields/FormFields';
import { Sheet } from '@/components/sheets/Sheet';
import { Button } from '@/components/ui/Button';
import { useDraftForm } from '@/hooks/details/useDraftForm';
import type { ActionDraft } from '@/utils/drafts/draft';

interface Props {
  draft: ActionDraft;
  /** Why the server refused these inputs, if it has. */
  refusal: unknown;
  submitLabel: string;
  onType: (typed: ActionDraft) => void;
  onSubmit: () => void;
}

export function ActionInputsSheet({ draft, refusal, submitLabel, onType, onSubmit }: Props) {
  const { action, base } = draft;
  const form = useDraftForm(draft, action.inputs, ({ values, titles, fields }) =>
    onType({ ...draft, values, titles, fields }),
  );
  const showRefusal = useEffectEvent((error: unknown) => form.showRefusal(error));
  useEffect(() => {
    if (refusal) showRefusal(refusal);
  }, [refusal]);

  const focusFirst = useEffectEvent(() => {
    const first = form.fields.find(({ editable }) => editable);
    if (first) form.focus(first.key);
  });
  useEffect(() => focusFirst(), []);

  async function submit() {
    if (await form.check()) onSubmit();
  }

  return (
    <Sheet
      title={action.label}
      subtitle={`${base.id} · ${base.title}`}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <FormFields
        control={form.control}
        fields={form.fields}
        isEditable={({ editable }) => editable}
      />
    </Sheet>
  );
}
