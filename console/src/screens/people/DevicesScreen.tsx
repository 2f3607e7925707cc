import { Button, Text } from '@mantine/core';
import { type Device, routes } from '@pindocket/contract';
import { useSuspenseQuery } from '@tanstack/react-query';
import { IoPhonePortraitOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { request } from '@/api/client';
import { routeQuery } from '@/api/queryClient';
import { Empty } from '@/components/ui/Empty';
import { Page } from '@/components/ui/Page';
import { RowLink } from '@/components/ui/RowLink';
import { SearchableTable } from '@/components/ui/SearchableTable';
import { useCommand } from '@/hooks/useCommand';
import { useFormatMoment } from '@/hooks/useFormatMoment';
import { confirmLoss } from '@/utils/feedback';
import { formatPoint } from '@/utils/format';

export function DevicesScreen() {
  const { devices } = useSuspenseQuery({
    ...routeQuery(routes.listDevices, {}),
    refetchInterval: 60_000,
  }).data;
  const formatMoment = useFormatMoment();
  const revoking = useCommand(async ({ id, userName }: Device) => {
    await request(routes.revokeDevice, { params: { id } });
    return `${userName}’s phone is signed out`;
  });

  async function revoke(device: Device) {
    const isSure = await confirmLoss({
      title: `Revoke ${device.userName}’s phone?`,
      message:
        'It is signed out at once. Unsent work stays on it, and is sent if they register it again with a new invitation.',
      confirm: 'Revoke',
    });
    if (isSure) revoking.mutate(device);
  }

  function positionOf({ position }: Device) {
    if (!position)
      return (
        <Text span inherit c="dimmed">
          Not shared
        </Text>
      );
    const within = position.accuracy === null ? '' : `, within ${Math.round(position.accuracy)} m`;
    return (
      <>
        {formatPoint(position)}
        <Text size="xs" c="dimmed">
          {formatMoment(position.at)}
          {within}
        </Text>
      </>
    );
  }

  return (
    <Page
      title="Devices"
      description="Registered phones. A position shows only while its user has tracking on."
    >
      <SearchableTable
        label="Devices"
        rows={devices}
        textOf={({ userName, userId, name }) => [userName, userId, name].join(' ')}
        empty={
          <Empty
            icon={IoPhonePortraitOutline}
            title="No phone is registered"
            hint="Invite someone, and their phone appears here."
          >
            <Button component={Link} to="/people">
              Go to People
            </Button>
          </Empty>
        }
        columns={[
          {
            heading: 'Person',
            cell: ({ userId, userName, name }) => (
              <RowLink
                to={`/people/${userId}/edit`}
                title={userName}
                detail={name}
                icon={<IoPhonePortraitOutline size={18} />}
              />
            ),
          },
          { heading: 'Registered', cell: ({ registeredAt }) => formatMoment(registeredAt) },
          { heading: 'Last contact', cell: ({ seenAt }) => formatMoment(seenAt) },
          { heading: 'Last position', cell: positionOf },
          {
            ta: 'right',
            cell: (device) => (
              <Button variant="default" size="xs" onClick={() => void revoke(device)}>
                Revoke
              </Button>
            ),
          },
        ]}
      />
    </Page>
  );
}
