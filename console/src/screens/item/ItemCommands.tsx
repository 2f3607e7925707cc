import { Button, Menu } from '@mantine/core';
import { type ActionDef, type ItemDetails, linkConditions } from '@pindocket/contract';
import { useState } from 'react';
import {
  IoChevronDown,
  IoLinkOutline,
  IoPrintOutline,
  IoQrCodeOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';
import { useDeletion } from '@/hooks/useDeletion';
import { AFTER_SAVING } from '@/hooks/useLeaveGuard';
import { useService } from '@/hooks/useService';
import { useSession } from '@/hooks/useSession';
import { listAddress, printAddress } from '@/utils/addresses';
import { ActionDialog } from './ActionDialog';

interface Props {
  details: ItemDetails;
  /** An action could close the item, and leave the edits with nowhere to go. */
  isEdited: boolean;
}

export function ItemCommands({ details: { item, rights }, isEdited }: Props) {
  const service = useService();
  const { user } = useSession();
  const navigate = useNavigate();
  const deletion = useDeletion(() =>
    navigate(listAddress(service.id), { ...AFTER_SAVING, flushSync: true }),
  );
  const [chosen, setChosen] = useState<ActionDef>();
  const ids = [item.id];
  const actions = service.actions.filter(({ id }) => rights.actions.includes(id));

  return (
    <>
      <Menu>
        <Menu.Target>
          <Button variant="default" rightSection={<IoChevronDown />}>
            More
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {service.pageLinks.map((link, index) => {
            const filter = linkConditions(link, item);
            return (
              filter && (
                <Menu.Item
                  key={index}
                  component={Link}
                  to={listAddress(link.targetServiceId, { filter })}
                  leftSection={<IoLinkOutline />}
                >
                  {link.label}
                </Menu.Item>
              )
            );
          })}
          <Menu.Item
            component={Link}
            to={printAddress('labels', service.id, { ids })}
            leftSection={<IoQrCodeOutline />}
          >
            Print its QR label
          </Menu.Item>
          {user.admin && (
            <Menu.Item
              color="red"
              leftSection={<IoTrashOutline />}
              onClick={() => void deletion.remove(ids)}
            >
              Delete
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      <Button
        variant="default"
        component={Link}
        to={printAddress('sheets', service.id, { ids })}
        leftSection={<IoPrintOutline size={18} />}
      >
        Job sheet
      </Button>
      {actions.length > 0 && (
        <Menu>
          <Menu.Target>
            <Button rightSection={<IoChevronDown />}>Actions</Button>
          </Menu.Target>
          <Menu.Dropdown miw={160}>
            {isEdited && <Menu.Label>Save or discard your changes first</Menu.Label>}
            {actions.map((action) => (
              <Menu.Item key={action.id} disabled={isEdited} onClick={() => setChosen(action)}>
                {action.label}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
      {chosen && <ActionDialog item={item} action={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
