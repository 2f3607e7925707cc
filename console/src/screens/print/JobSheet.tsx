import { Box, Group, QRCode, Text, Title } from '@mantine/core';
import type { ItemDetails } from '@pindocket/contract';
import type { ReactNode } from 'react';
import { CheckList, progressOf } from '@/components/records/CheckList';
import { CommentThread } from '@/components/records/CommentThread';
import { EvidenceGrid } from '@/components/records/EvidenceGrid';
import { PinnedPlan } from '@/components/records/PinnedPlan';
import { ItemStatus } from '@/components/ui/StatusPill';
import { useFormatMoment } from '@/hooks/useFormatMoment';
import { usePosition } from '@/hooks/usePosition';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { factLine, formatField } from '@/utils/format';
import classes from './print.module.css';

interface Props {
  details: ItemDetails;
}

const PLAN_HEIGHT_MM = 64;

const part = (title: string, content: ReactNode, note?: string) => (
  <section>
    <Title order={3}>
      {title}{' '}
      <Text span size="xs" c="dimmed" ml={4}>
        {note}
      </Text>
    </Title>
    {content}
  </section>
);

export function JobSheet({ details }: Props) {
  const { item, checklist, comments, attachments, team } = details;
  const service = useService();
  const { installation } = useSession();
  const { plan, description: position } = usePosition(details);
  const formatMoment = useFormatMoment();
  const fields = service.fields.filter(
    ({ key }) => key !== service.titleField && key in item.values,
  );
  const signatures = attachments.filter(({ type }) => type === 'signature');
  const evidence = attachments.filter(({ type }) => type !== 'signature');
  const workers = team
    .filter(({ hasWorked }) => hasWorked)
    .map(({ name }) => name)
    .join(', ');

  return (
    <article className={classes.sheet} aria-label={item.id}>
      <Group align="flex-start" wrap="nowrap">
        <Box flex={1} className="written">
          <Text size="sm" c="dimmed">
            {installation.name} · {service.name}
          </Text>
          <Title order={2} size={22} mb={6}>
            {item.title}
          </Title>
          <Group gap="xs">
            <ItemStatus service={service} status={item.status} />
            <Text size="xs" c="dimmed">
              {factLine(
                `Created ${formatMoment(item.createdAt)}`,
                item.reopenedAt && `Reopened ${formatMoment(item.reopenedAt)}`,
                item.closedAt && `Closed ${formatMoment(item.closedAt)}`,
              )}
            </Text>
          </Group>
        </Box>
        <Box ta="center">
          <QRCode
            value={item.id}
            aria-label={`QR code of ${item.id}`}
            size={84}
            margin={2}
            color="black"
          />
          <Text size="sm" fw={600}>
            {item.id}
          </Text>
        </Box>
      </Group>
      {fields.length > 0 &&
        part(
          'Details',
          <dl>
            {fields.map((field) => (
              <div key={field.key} data-wide={field.multiline || undefined}>
                <Text component="dt" size="xs" c="dimmed">
                  {field.label}
                </Text>
                <Text component="dd" size="sm" className="written">
                  {formatField(item, field)}
                </Text>
              </div>
            ))}
          </dl>,
        )}
      {checklist.length > 0 &&
        part('Checklist', <CheckList checklist={checklist} />, progressOf(checklist))}
      {evidence.length > 0 && part('Attachments', <EvidenceGrid attachments={evidence} />)}
      {comments.length > 0 && part('Comments', <CommentThread comments={comments} />)}
      <div className={classes.closing}>
        {position &&
          part(
            'Position',
            plan && (
              <Box maw={`${(PLAN_HEIGHT_MM * plan.widthPx) / plan.heightPx}mm`}>
                <PinnedPlan plan={plan} pin={item.layoutPin} />
              </Box>
            ),
            position,
          )}
        {signatures.length > 0 && part('Signature', <EvidenceGrid attachments={signatures} />)}
      </div>
      <Text size="xs" c="dimmed" mt="lg">
        {factLine(
          item.id,
          workers && `Worked on by ${workers}`,
          `Times are in ${installation.timeZone}`,
        )}
      </Text>
    </article>
  );
}
