import { Modal } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { isSignedOut, sessionQuery } from '@/api/queryClient';
import { Pending } from '@/components/ui/Pending';
import { SessionContext } from '@/context/SessionContext';
import { LeaveListener } from '@/listeners/LeaveListener';
import { SignInForm } from '@/screens/signIn/SignInForm';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

/** Nothing shows before sign-in. A session that ends later is renewed over the page, so edits stay. */
export function SessionGate() {
  const session = useQuery({
    ...sessionQuery,
    // Someone who comes back from their mail with a code must find the form as they left it.
    refetchOnWindowFocus: ({ state }) => !isSignedOut(state.error),
  });
  const userId = session.data?.user.id;
  const firstUserId = useRef(userId);

  useEffect(() => {
    firstUserId.current ??= userId;
    if (userId !== firstUserId.current) location.assign('/');
  }, [userId]);

  if (!session.data)
    return isSignedOut(session.error) ? <SignInScreen /> : <Pending query={session} />;
  return (
    <SessionContext value={session.data}>
      <ModalsProvider>
        <Outlet key={userId} />
        <ScrollRestoration />
        <LeaveListener />
      </ModalsProvider>
      {isSignedOut(session.error) && (
        <Modal
          opened
          centered
          title="Your session has ended"
          zIndex={350}
          overlayProps={{ blur: 16 }}
          closeOnClickOutside={false}
          onClose={() => location.assign('/')}
        >
          <SignInForm />
        </Modal>
      )}
    </SessionContext>
  );
}
