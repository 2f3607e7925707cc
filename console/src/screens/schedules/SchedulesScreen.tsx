import { scheduleDays } from '@pindocket/contract';
import { IoRepeatOutline } from 'react-icons/io5';
import { CardTable } from '@/components/ui/CardTable';
import { Empty } from '@/components/ui/Empty';
import { NewButton } from '@/components/ui/NewButton';
import { Page } from '@/components/ui/Page';
import { RowLink } from '@/components/ui/RowLink';
import { StatusPill } from '@/components/ui/StatusPill';
import { useConfiguration } from '@/hooks/useConfiguration';
import { useRuleContext } from '@/hooks/useSession';
import { formatDay } from '@/utils/format';

export function SchedulesScreen() {
  const { schedules, services } = useConfiguration();
  const { today } = useRuleContext();
  const nameOf = (serviceId: string) => services.find(({ id }) => id === serviceId)?.name;
  return (
    <Page
      title="Schedules"
      description="Work that creates itself: one job for each matching item, again and again."
      actions={<NewButton>New schedule</NewButton>}
    >
      <CardTable
        label="Schedules"
        rows={schedules}
        empty={
          <Empty
            icon={IoRepeatOutline}
            title="No schedules yet"
            hint="Add one for a round, such as a monthly check of every fire door."
          />
        }
        columns={[
          {
            heading: 'Schedule',
            cell: ({ id, name, job, sourceServiceId }) => (
              <RowLink
                to={`${id}/edit`}
                title={name}
                detail={`${nameOf(job.serviceId)} for ${nameOf(sourceServiceId)}`}
                icon={<IoRepeatOutline size={20} />}
              />
            ),
          },
          {
            heading: 'Repeats',
            cell: ({ every, unit }) =>
              `Every ${every === 1 ? unit.slice(0, -1) : `${every} ${unit}`}`,
          },
          {
            heading: 'Next run',
            cell: (schedule) => schedule.enabled && formatDay(scheduleDays(schedule, today).next),
          },
          {
            heading: 'State',
            cell: ({ enabled }) =>
              enabled ? (
                <StatusPill tone="success">Running</StatusPill>
              ) : (
                <StatusPill>Paused</StatusPill>
              ),
          },
        ]}
      />
    </Page>
  );
}
