import { Alert, Grid, Group, Stack } from '@mantine/core';
import { Problem, routes } from '@pindocket/contract';
import { useSuspenseQuery } from '@tanstack/react-query';
import { IoLockClosedOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { routeQuery } from '@/api/queryClient';
import { Page } from '@/components/ui/Page';
import { ItemStatus } from '@/components/ui/StatusPill';
import { useDraft } from '@/hooks/useDraft';
import { useFormatMoment } from '@/hooks/useFormatMoment';
import { useService } from '@/hooks/useService';
import { listAddress } from '@/utils/addresses';
import { DeadEndScreen } from '../DeadEndScreen';
import { ChecklistSection } from './ChecklistSection';
import { CommentsSection } from './CommentsSection';
import { EvidenceSection } from './EvidenceSection';
import { HistorySection } from './HistorySection';
import { ItemCommands } from './ItemCommands';
import { ItemForm } from './ItemForm';
import { PositionSection } from './PositionSection';

export function ItemScreen() {
  const service = useService();
  const { id = '' } = useParams();
  const { data: details, error } = useSuspenseQuery(routeQuery(routes.getItem, { params: { id } }));
  const { item } = details;
  const draft = useDraft(item);
  const formatMoment = useFormatMoment();

  const isGone = error instanceof Problem && error.code === 'item_unavailable';
  if (isGone || item.serviceId !== service.id) return <DeadEndScreen />;
  return (
    <Page
      title={item.title}
      back={{ to: listAddress(service.id), label: service.name }}
      description={
        <Group gap="sm">
          <ItemStatus service={service} status={item.status} />
          {item.id} · Updated {formatMoment(item.updatedAt)}
        </Group>
      }
      actions={<ItemCommands details={details} isEdited={draft.isEdited} />}
    >
      {item.closedAt && (
        <Alert color="gray" role="note" icon={<IoLockClosedOutline size={18} />}>
          Closed on {formatMoment(item.closedAt)}. Its fields and checklist cannot change until it
          is reopened.
        </Alert>
      )}
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, lg: 7.5 }}>
          <Stack gap="lg">
            <ItemForm details={details} draft={draft} />
            {details.checklist.length > 0 && <ChecklistSection checklist={details.checklist} />}
            <EvidenceSection details={details} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4.5 }}>
          <Stack gap="lg">
            <PositionSection details={details} />
            <CommentsSection details={details} />
            <HistorySection itemId={item.id} />
          </Stack>
        </Grid.Col>
      </Grid>
    </Page>
  );
}
