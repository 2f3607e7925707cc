import { Button, Menu } from '@mantine/core';
import { pathOf, routes } from '@pindocket/contract';
import {
  IoChevronDown,
  IoCloudUploadOutline,
  IoDownloadOutline,
  IoPrintOutline,
  IoQrCodeOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { useView } from '@/hooks/useView';
import { printAddress, queryOf } from '@/utils/addresses';

/** What can be done with everything that the filter matches. */
export function ListMenu() {
  const { id } = useService();
  const { view } = useView();
  const { user } = useSession();
  return (
    <Menu>
      <Menu.Target>
        <Button variant="default" rightSection={<IoChevronDown />}>
          Whole list
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item
          component={Link}
          to={printAddress('sheets', id, view)}
          leftSection={<IoPrintOutline />}
        >
          Print job sheets
        </Menu.Item>
        <Menu.Item
          component={Link}
          to={printAddress('labels', id, view)}
          leftSection={<IoQrCodeOutline />}
        >
          Print QR labels
        </Menu.Item>
        <Menu.Item
          component="a"
          href={pathOf(routes.exportItems, { id }) + queryOf(view)}
          download
          leftSection={<IoDownloadOutline />}
        >
          Export as CSV
        </Menu.Item>
        {user.admin && (
          <Menu.Item
            component={Link}
            to={`/import?service=${id}`}
            leftSection={<IoCloudUploadOutline />}
          >
            Import a file
          </Menu.Item>
        )}
      </Menu.Dropdown>
    </Menu>
  );
}
