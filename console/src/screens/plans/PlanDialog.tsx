import { FileInput } from '@mantine/core';
import { type Layout, Problem, routes } from '@pindocket/contract';
import { useState } from 'react';
import { request } from '@/api/client';
import { DialogForm } from '@/components/form/DialogForm';
import { TextField } from '@/components/form/TextField';
import { useDraft } from '@/hooks/useDraft';

interface Props {
  plan?: Layout;
  onClose: () => void;
}

export function PlanDialog({ plan, onClose }: Props) {
  const draft = useDraft<{ name: string; file?: never }>({ name: plan?.name ?? '' });
  const [file, setFile] = useState<File | null>(null);
  const { name } = draft.value;

  async function save() {
    if (file) await request(routes.uploadPlan, { parts: { id: plan?.id, name, file } });
    else if (plan) await request(routes.renamePlan, { params: { id: plan.id }, body: { name } });
    else throw Problem.inFields('invalid_request', { file: 'Choose a picture' });
    return `${name} is saved`;
  }

  function choose(chosen: File | null) {
    setFile(chosen);
    draft.bind.set({ name: name || (chosen?.name.replace(/\.\w+$/, '') ?? '') });
  }

  return (
    <DialogForm
      title={plan ? 'Edit plan' : 'New plan'}
      submitLabel="Save"
      draft={draft}
      submit={save}
      onClose={onClose}
    >
      <FileInput
        label="Picture"
        required={!plan}
        placeholder={plan ? 'Keep the current picture' : 'Choose a file'}
        description={
          plan
            ? 'Pins keep their places, so a new picture needs the same framing.'
            : 'PNG, JPEG, WebP or TIFF.'
        }
        accept="image/png,image/jpeg,image/webp,image/tiff"
        value={file}
        error={draft.bind.at('file').error}
        onChange={choose}
      />
      <TextField label="Name" required bind={draft.bind.at('name')} />
    </DialogForm>
  );
}
