import { Button } from '@mantine/core';
import { useEffect } from 'react';
import { IoCompassOutline } from 'react-icons/io5';
import { useRouteError } from 'react-router';
import { forgetFailedReads, isSignedOut } from '@/api/queryClient';
import { Empty } from '@/components/ui/Empty';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';

/** For an address that leads nowhere, and for a screen that failed. */
export function DeadEndScreen() {
  const error = useRouteError();
  const failure = error instanceof Error ? error.message : undefined;

  useEffect(() => {
    // Signing in leads back to this address.
    if (isSignedOut(error)) location.reload();
    return forgetFailedReads;
  }, [error]);

  return (
    <Page title={failure ? 'This page could not be shown' : 'Page not found'} narrow>
      <Section>
        <Empty
          icon={IoCompassOutline}
          title={failure ?? 'It was removed, or it is outside your rights'}
        >
          {failure && (
            <Button variant="default" onClick={() => location.reload()}>
              Try again
            </Button>
          )}
          <Button component="a" href="/">
            Go to the overview
          </Button>
        </Empty>
      </Section>
    </Page>
  );
}
