import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Sends the app to the background or brings it back, as the system would. */
export const setAppState = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  });
