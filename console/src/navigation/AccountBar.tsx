import {
  ActionIcon,
  Box,
  Group,
  Text,
  Tooltip,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { routes } from '@pindocket/contract';
import { IoLogOutOutline, IoMoonOutline, IoSunnyOutline } from 'react-icons/io5';
import { request } from '@/api/client';
import { isSignedOut } from '@/api/queryClient';
import { useSession } from '@/hooks/useSession';
import { showFailure } from '@/utils/feedback';

// Loading the page afresh leaves nothing of this user's in memory.
const leave = () => location.assign('/');

const signOut = () =>
  request(routes.endSession, {}).then(leave, (error: Error) =>
    isSignedOut(error) ? leave() : showFailure(error),
  );

export function AccountBar() {
  const { user } = useSession();
  const { toggleColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const switchLabel = isDark ? 'Light theme' : 'Dark theme';
  return (
    <Group
      gap={0}
      wrap="nowrap"
      py="sm"
      pl="lg"
      pr="sm"
      style={{ borderTop: '1px solid var(--line)' }}
    >
      <Box flex={1} miw={0}>
        <Text size="sm" fw={500} truncate>
          {user.name}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {user.admin ? 'Administrator' : user.role}
        </Text>
      </Box>
      <Tooltip label={switchLabel}>
        <ActionIcon aria-label={switchLabel} onClick={toggleColorScheme}>
          {isDark ? <IoSunnyOutline size={18} /> : <IoMoonOutline size={18} />}
        </ActionIcon>
      </Tooltip>
      <Tooltip label="Sign out">
        <ActionIcon aria-label="Sign out" onClick={() => void signOut()}>
          <IoLogOutOutline size={20} />
        </ActionIcon>
      </Tooltip>
    </Group>
  );
}
