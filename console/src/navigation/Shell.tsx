import { AppShell, Burger, Group, ScrollArea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense } from 'react';
import { Outlet, useLocation } from 'react-router';
import { Brand } from '@/components/ui/Brand';
import { Pending } from '@/components/ui/Pending';
import { useSession } from '@/hooks/useSession';
import { AccountBar } from './AccountBar';
import { SideMenu } from './SideMenu';

export function Shell() {
  const { installation } = useSession();
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 60, md: 0 } }}
      navbar={{ width: 256, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <AppShell.Header hiddenFrom="md">
        <Group h="100%" px="md" wrap="nowrap">
          <Burger opened={isMenuOpen} onClick={menu.toggle} size="sm" aria-label="Menu" />
          <Brand installation={installation.name} />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar aria-label="Main">
        <AppShell.Section p="lg" visibleFrom="md">
          <Brand installation={installation.name} />
        </AppShell.Section>
        <AppShell.Section grow component={ScrollArea} px="sm" onClick={menu.close}>
          <SideMenu />
        </AppShell.Section>
        <AppShell.Section>
          <AccountBar />
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main>
        {/* By address, so that one record's or service's edits never carry over to the next. */}
        <Suspense key={pathname} fallback={<Pending />}>
          <Outlet />
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
