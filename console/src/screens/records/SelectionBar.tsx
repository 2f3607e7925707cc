import { Button, CloseButton, Text } from '@mantine/core';
import { type DataItem, LIMITS } from '@pindocket/contract';
import { useState } from 'react';
import { Link } from 'react-router';
import { FootBar } from '@/components/ui/FootBar';
import { useDeletion } from '@/hooks/useDeletion';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { useView } from '@/hooks/useView';
import { printAddress } from '@/utils/addresses';
import { CreateJobsDialog } from './CreateJobsDialog';
import { SetFieldDialog } from './SetFieldDialog';

interface Props {
  items: DataItem[];
  onDone: () => void;
}

export function SelectionBar({ items, onDone }: Props) {
  const service = useService();
  const { user, services } = useSession();
  const { view } = useView();
  const deletion = useDeletion(onDone);
  const [dialog, setDialog] = useState<'field' | 'jobs'>();
  const close = () => setDialog(undefined);
  const ids = items.map(({ id }) => id);
  const targets = services.filter(({ kind, canCreate }) => kind === 'transaction' && canCreate);

  const commands = view.deleted ? (
    <Button loading={deletion.isPending} onClick={() => deletion.restore(ids)}>
      Restore
    </Button>
  ) : (
    <>
      {user.admin && (
        <Button
          variant="default"
          loading={deletion.isPending}
          onClick={() => void deletion.remove(ids)}
        >
          Delete
        </Button>
      )}
      <Button variant="default" component={Link} to={printAddress('labels', service.id, { ids })}>
        QR labels
      </Button>
      <Button variant="default" component={Link} to={printAddress('sheets', service.id, { ids })}>
        Job sheets
      </Button>
      {service.grants.edit.length > 0 && (
        <Button variant="default" onClick={() => setDialog('field')}>
          Set a field
        </Button>
      )}
      {targets.length > 0 && (
        <Button onClick={() => setDialog('jobs')}>Create a job for each</Button>
      )}
    </>
  );

  return (
    <>
      {items.length > 0 && (
        <FootBar>
          <CloseButton aria-label="Clear the selection" onClick={onDone} />
          <Text size="sm" fw={500} flex={1} miw="max-content" role="status">
            {items.length} selected
          </Text>
          {items.length > LIMITS.pageSize ? (
            <Text size="sm" c="dimmed">
              Select at most {LIMITS.pageSize} at a time, or use “Whole list”.
            </Text>
          ) : (
            commands
          )}
        </FootBar>
      )}
      {dialog === 'field' && <SetFieldDialog items={items} onClose={close} />}
      {dialog === 'jobs' && <CreateJobsDialog ids={ids} targets={targets} onClose={close} />}
    </>
  );
}
