import { ActionIcon, Checkbox, Group, Paper, SimpleGrid, Switch, Tooltip } from '@mantine/core';
import {
  type Grant,
  ITEM_RIGHTS,
  type RoleRights,
  type ServiceDef,
  roleRightsSchema,
} from '@pindocket/contract';
import { IoFunnel, IoFunnelOutline } from 'react-icons/io5';
import { ConditionsEditor } from '@/components/form/ConditionsEditor';
import { Section } from '@/components/ui/Section';
import type { Binding } from '@/utils/binding';
import { blankCondition } from '@/utils/conditions';

interface Props {
  service: ServiceDef;
  bind: Binding<RoleRights>;
}

const LABELS = {
  read: 'Read',
  create: 'Create',
  edit: 'Edit',
  contribute: 'Comment, tick and attach',
};

// A right that is withheld leaves no trace, or it would keep its action from being removed.
const granted = (actions: RoleRights['actions']) =>
  Object.fromEntries(Object.entries(actions).filter(([, grant]) => grant));

export function ServiceRights({ service, bind }: Props) {
  const actions = bind.at('actions').seenAs(bind.value.actions, granted);
  const rights = [
    ...ITEM_RIGHTS.map((right) => ({
      label: LABELS[right],
      grant: bind.at(right),
      isFixed: right === 'read',
    })),
    ...service.actions.map(({ id, label }) => ({
      label: `Action: ${label}`,
      grant: actions.at(id),
      isFixed: false,
    })),
  ];

  function limitButton(label: string, grant: Binding<Grant>) {
    const isLimited = Array.isArray(grant.value);
    return (
      <Tooltip label={isLimited ? 'Grant it on every item' : 'Only on some items'}>
        <ActionIcon
          size="md"
          variant={isLimited ? 'light' : 'subtle'}
          aria-label={`Limit “${label}”`}
          aria-pressed={isLimited}
          onClick={() => grant.set(isLimited || [blankCondition(service)])}
        >
          {isLimited ? <IoFunnel /> : <IoFunnelOutline />}
        </ActionIcon>
      </Tooltip>
    );
  }

  return (
    <Section
      title={service.name}
      action={
        <Switch
          label="Has access"
          labelPosition="left"
          checked={!!bind.value.read}
          onChange={({ target }) => bind.set(roleRightsSchema.parse({ read: target.checked }))}
        />
      }
    >
      {bind.value.read && (
        <SimpleGrid minColWidth={260} verticalSpacing={4}>
          {rights.map(({ label, grant, isFixed }, index) => (
            <Group key={index} gap={6} mih={32} wrap="nowrap">
              <Checkbox
                label={label}
                checked={!!grant.value}
                error={grant.ownError}
                onChange={({ target }) =>
                  isFixed ? bind.set(roleRightsSchema.parse({})) : grant.set(target.checked)
                }
              />
              {grant.value && limitButton(label, grant)}
            </Group>
          ))}
        </SimpleGrid>
      )}
      {rights.map(
        ({ label, grant }, index) =>
          Array.isArray(grant.value) && (
            <Paper key={index} withBorder p="md">
              <ConditionsEditor
                label={`${label}, only where`}
                service={service}
                bind={grant.seenAs(grant.value, (conditions) => conditions)}
              />
            </Paper>
          ),
      )}
    </Section>
  );
}
