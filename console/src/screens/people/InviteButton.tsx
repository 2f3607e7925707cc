import { Button, type ButtonProps, Menu } from '@mantine/core';
import { type User, routes } from '@pindocket/contract';
import { IoChatbubbleOutline, IoMailOutline, IoPaperPlaneOutline } from 'react-icons/io5';
import { request } from '@/api/client';
import { useCommand } from '@/hooks/useCommand';

interface Props extends ButtonProps {
  user: User;
}

export function InviteButton({ user: { id, name, email, phone, disabled }, ...look }: Props) {
  const invite = useCommand(async (wanted: 'mail' | 'sms') => {
    const { channel } = await request(routes.inviteUser, {
      params: { id },
      body: { channel: wanted },
    });
    return `Invitation sent to ${channel === 'mail' ? email : phone}`;
  });
  if (disabled) return null;
  return (
    <Menu>
      <Menu.Target>
        <Button
          aria-label={`Invite ${name}`}
          leftSection={<IoPaperPlaneOutline />}
          loading={invite.isPending}
          {...look}
        >
          Invite
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>
          {(email ?? phone)
            ? 'Send a code that registers one phone'
            : 'Add an e-mail address or a mobile number first'}
        </Menu.Label>
        <Menu.Item
          leftSection={<IoMailOutline />}
          disabled={!email}
          onClick={() => invite.mutate('mail')}
        >
          By e-mail, with a QR code
        </Menu.Item>
        <Menu.Item
          leftSection={<IoChatbubbleOutline />}
          disabled={!phone}
          onClick={() => invite.mutate('sms')}
        >
          By text
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
