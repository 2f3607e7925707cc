import { ActionIcon, Box, Button, Card, Group, Image, SimpleGrid, Text } from '@mantine/core';
import { type Layout, routes } from '@pindocket/contract';
import { useState } from 'react';
import { IoAdd, IoCreateOutline, IoMapOutline, IoTrashOutline } from 'react-icons/io5';
import { request } from '@/api/client';
import { Empty } from '@/components/ui/Empty';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { useCommand } from '@/hooks/useCommand';
import { useSession } from '@/hooks/useSession';
import { confirmLoss } from '@/utils/feedback';
import { PlanDialog } from './PlanDialog';

export function PlansScreen() {
  const { layouts } = useSession();
  const [dialog, setDialog] = useState<{ plan?: Layout }>();
  const removing = useCommand(async ({ id, name }: Layout) => {
    await request(routes.removePlan, { params: { id } });
    return `${name} is removed`;
  });

  async function remove(plan: Layout) {
    const question = {
      title: `Remove ${plan.name}?`,
      message: 'This cannot be undone.',
      confirm: 'Remove',
    };
    if (await confirmLoss(question)) removing.mutate(plan);
  }

  return (
    <Page
      title="Plans"
      description="Floor and site plans, on which people pin items."
      actions={
        <Button leftSection={<IoAdd size={18} />} onClick={() => setDialog({})}>
          New plan
        </Button>
      }
    >
      {layouts.length === 0 && (
        <Section>
          <Empty icon={IoMapOutline} title="No plans yet" hint="Add a picture of each floor." />
        </Section>
      )}
      <SimpleGrid minColWidth={280} spacing="lg">
        {layouts.map((plan) => (
          <Card
            key={plan.id}
            withBorder
            shadow="xs"
            radius="lg"
            padding={0}
            bg="var(--mantine-color-body)"
          >
            <a href={plan.imageUrl} target="_blank" rel="noreferrer">
              <Image
                src={plan.imageUrl}
                alt={plan.name}
                h={200}
                fit="contain"
                bg="white"
                p="xs"
                loading="lazy"
              />
            </a>
            <Group
              gap={0}
              py="sm"
              pl="md"
              pr="xs"
              wrap="nowrap"
              style={{ borderTop: '1px solid var(--line)' }}
            >
              <Box flex={1} miw={0}>
                <Text fw={500} truncate>
                  {plan.name}
                </Text>
                <Text size="xs" c="dimmed">
                  {plan.widthPx} × {plan.heightPx} px
                </Text>
              </Box>
              <ActionIcon aria-label={`Edit ${plan.name}`} onClick={() => setDialog({ plan })}>
                <IoCreateOutline size={18} />
              </ActionIcon>
              <ActionIcon aria-label={`Remove ${plan.name}`} onClick={() => void remove(plan)}>
                <IoTrashOutline size={18} />
              </ActionIcon>
            </Group>
          </Card>
        ))}
      </SimpleGrid>
      {dialog && <PlanDialog plan={dialog.plan} onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
