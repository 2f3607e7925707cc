import { NavLink, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import * as io from 'react-icons/io5';
import { NavLink as RouterLink } from 'react-router';
import { ServiceIcon } from '@/components/ui/ServiceIcon';
import { useSession } from '@/hooks/useSession';

const ADMINISTRATION = {
  Team: [
    ['/people', 'People', io.IoPeopleOutline],
    ['/roles', 'Roles', io.IoShieldCheckmarkOutline],
    ['/devices', 'Devices', io.IoPhonePortraitOutline],
    ['/messages', 'Messages', io.IoMegaphoneOutline],
  ],
  'Set-up': [
    ['/services', 'Services', io.IoGridOutline],
    ['/schedules', 'Schedules', io.IoRepeatOutline],
    ['/plans', 'Plans', io.IoMapOutline],
    ['/qr-routes', 'QR routes', io.IoQrCodeOutline],
    ['/import', 'Import', io.IoCloudUploadOutline],
    ['/settings', 'Settings', io.IoSettingsOutline],
  ],
} as const;

const entry = (to: string, label: string, icon: ReactNode) => (
  <NavLink key={to} component={RouterLink} to={to} label={label} leftSection={icon} />
);

const group = (heading: string, entries: ReactNode[]) =>
  entries.length > 0 && (
    <div key={heading}>
      <Text size="xs" fw={500} c="dimmed" px="sm" mt="sm" mb={4}>
        {heading}
      </Text>
      {entries}
    </div>
  );

export function SideMenu() {
  const { user, services } = useSession();
  return (
    <>
      {entry('/', 'Overview', <io.IoHomeOutline size={18} aria-hidden />)}
      {group(
        'Records',
        services.map(({ id, name, icon }) =>
          entry(`/records/${id}`, name, <ServiceIcon name={icon} />),
        ),
      )}
      {user.admin &&
        Object.entries(ADMINISTRATION).map(([heading, links]) =>
          group(
            heading,
            links.map(([to, label, Icon]) => entry(to, label, <Icon size={18} aria-hidden />)),
          ),
        )}
    </>
  );
}
