import { Center, Paper, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { routes } from '@pindocket/contract';
import { useQuery } from '@tanstack/react-query';
import { routeQuery } from '@/api/queryClient';
import { Brand } from '@/components/ui/Brand';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { data: installation } = useQuery(routeQuery(routes.getInstallation, {}));
  useDocumentTitle('Sign in · Pindocket');
  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--brand-gradient)">
      <Paper radius="xl" p={36} w={440} shadow="xl">
        <Brand installation={installation?.name} />
        <Title mt="xl" mb={4}>
          Sign in to the console
        </Title>
        <SignInForm />
      </Paper>
    </Center>
  );
}
