import { routes } from '@pindocket/contract';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { outbox } from '@/offline/outbox/outbox';
import { stubRoute } from '../../../test/api';
import { renderPart } from '../../../test/render';
import { OfflineBanner } from './OfflineBanner';

afterEach(() => void jest.useRealTimers());

test('work on its way costs the banner nothing, until it has taken four seconds', async () => {
  jest.useFakeTimers();
  stubRoute(routes.postComment, () => new Promise<never>(() => undefined));
  const onRender = jest.fn();
  await renderPart(
    <Profiler id="banner" onRender={onRender}>
      <OfflineBanner />
    </Profiler>,
  );
  onRender.mockClear();

  await act(() => outbox.queueComment('JOB-1', 'Isolated'));
  await act(() => jest.advanceTimersByTimeAsync(3900));
  expect(onRender).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByTestId('offline-banner')).toHaveTextContent(/1 change waiting/);
});
