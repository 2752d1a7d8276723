import { FakeNotifier } from '@dev/fakes/FakeNotifier';
import { FakeTaskSplitter } from '@dev/fakes/FakeTaskSplitter';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { nativeSheetPresentation } from '@/adapters/nativeSheetPresentation';
import { NativeTimePicker } from '@/adapters/NativeTimePicker';
import { App } from '@/app/App';
import type { Database } from '@/db/database';
import type { Adapters } from '@/ports/Adapters';
import { updateProfile } from '@/repositories/profile';

import { createTestDatabase } from './createTestDatabase';
import { advanceTime, spyOnAppState } from './device';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface RenderAppOptions {
  /** The local time at launch, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
  isOnboarded?: boolean;
  seedDatabase?: (db: Database) => unknown;
  adapters?: Partial<Adapters>;
}

/** Launches the whole app on real SQLite, with fake timers and the fakes in dev/. */
export async function renderApp({
  now = '2027-01-08T09:00',
  isOnboarded = true,
  seedDatabase,
  adapters,
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['queueMicrotask', 'nextTick'] });
  spyOnAppState();
  const { db, executor } = await createTestDatabase();
  if (isOnboarded) updateProfile(db, { onboardedAt: new Date(), notificationsEnabled: true });
  seedDatabase?.(db);
  const taskSplitter = new FakeTaskSplitter();
  const notifier = new FakeNotifier();

  await render(
    <App
      adapters={{
        openSqlExecutor: async () => executor,
        taskSplitter,
        notifier,
        sheetPresentation: nativeSheetPresentation,
        TimePicker: NativeTimePicker,
        SafeAreaProvider: TestSafeAreaProvider,
        ...adapters,
      }}
    />,
  );
  await advanceTime(0);
  return { db, executor, taskSplitter, notifier };
}

function TestSafeAreaProvider({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}
