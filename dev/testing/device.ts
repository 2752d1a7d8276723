// Simulates the clock and the app's lifecycle in component tests.
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

export function spyOnAppState() {
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** Lets `durationMs` pass with the app open. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the app to the foreground, at the local time `now` if given. No timer runs before. */
export async function resumeApp(now?: string) {
  if (now) jest.setSystemTime(new Date(now));
  await act(async () => [...appStateListeners].forEach((listener) => listener('active')));
  await advanceTime(0);
}
