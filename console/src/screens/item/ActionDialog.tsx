import { Group, Text } from '@mantine/core';
import { type ActionDef, type DataItem, initialValues, routes } from '@pindocket/contract';
import { request } from '@/api/client';
import { editsBetween } from '@/api/items.api';
import { DialogForm } from '@/components/form/DialogForm';
import { FieldInput } from '@/components/form/FieldInput';
import { ItemStatus } from '@/components/ui/StatusPill';
import { useDraft } from '@/hooks/useDraft';
import { useService } from '@/hooks/useService';
import { useRuleContext } from '@/hooks/useSession';

interface Props {
  item: DataItem;
  action: ActionDef;
  onClose: () => void;
}

export function ActionDialog({ item: { id, version, status }, action, onClose }: Props) {
  const service = useService();
  const draft = useDraft(initialValues(action.inputs, useRuleContext()));

  async function run(idempotencyKey: string) {
    const body = { version, inputs: editsBetween(draft.base, draft.value) };
    const { item } = await request(routes.runAction, {
      params: { id, actionId: action.id },
      body,
      idempotencyKey,
    });
    return action.toStatus ? `${id} is now ${item.status}` : `${action.label}: done`;
  }

  return (
    <DialogForm
      title={action.label}
      submitLabel={action.label}
      draft={draft}
      submit={run}
      onClose={onClose}
    >
      <Group gap="xs">
        <Text size="sm" c="dimmed">
          {id} {action.toStatus ? 'becomes' : 'stays'}
        </Text>
        <ItemStatus service={service} status={action.toStatus ?? status} />
      </Group>
      {action.inputs.map((field) => (
        <FieldInput
          key={field.key}
          field={field}
          label={field.label}
          required={field.required}
          disabled={!field.editable}
          bind={draft.bind.at(field.key)}
        />
      ))}
    </DialogForm>
  );
}
