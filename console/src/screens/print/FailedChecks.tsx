import { Text, Title } from '@mantine/core';
import type { ItemDetails } from '@pindocket/contract';
import { CheckList } from '@/components/records/CheckList';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { factLine } from '@/utils/format';
import classes from './print.module.css';

interface Props {
  batch: ItemDetails[];
}

/** The first page of a batch in which any check failed, so that nobody has to leaf through for it. */
export function FailedChecks({ batch }: Props) {
  const service = useService();
  const { installation } = useSession();
  const found = batch
    .map(({ item, checklist }) => ({
      item,
      failed: checklist.filter(({ result }) => result === 'fail'),
    }))
    .filter(({ failed }) => failed.length > 0);
  if (found.length === 0) return null;

  return (
    <section className={classes.sheet} aria-label="Failed checks">
      <Text size="sm" c="dimmed">
        {factLine(installation.name, service.name)}
      </Text>
      <Title order={2} size={22} mb={6}>
        Failed checks
      </Title>
      <Text size="xs" c="dimmed">
        On {found.length} of the {batch.length} job sheets that follow
      </Text>
      {found.map(({ item, failed }) => (
        <div key={item.id}>
          <Title order={3} className="written">
            {factLine(item.id, item.title)}
          </Title>
          <CheckList checklist={failed} />
        </div>
      ))}
    </section>
  );
}
