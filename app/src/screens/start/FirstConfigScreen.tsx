import { useEffect, useState } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { refreshConfig } from '@/store/config.store';
import { RegisterAgainButton } from './RegisterAgainButton';

/** Between Register and Home. The code is spent by now, so a failure here keeps the session. */
export function FirstConfigScreen() {
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    if (!error) refreshConfig().catch(setError);
  }, [error]);

  if (!error) return <Loading />;
  return (
    <Screen scroll footer={<RegisterAgainButton />}>
      <ErrorState error={error} onRetry={() => setError(undefined)} />
    </Screen>
  );
}
