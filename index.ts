import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { resolveApiUrl } from '@/adapters/apiUrl';
import { createExpoNotifier } from '@/adapters/expoNotifier';
import { openExpoSqlExecutor } from '@/adapters/expoSqlExecutor';
import { createHttpTaskSplitter } from '@/adapters/httpTaskSplitter';
import { nativeSheetPresentation } from '@/adapters/nativeSheetPresentation';
import { NativeTimePicker } from '@/adapters/NativeTimePicker';
import { reloadOnTimeZoneChange } from '@/adapters/reloadOnTimeZoneChange';
import { App } from '@/app/App';
import type { Adapters } from '@/ports/Adapters';

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri);

const adapters: Adapters = {
  openSqlExecutor: openExpoSqlExecutor,
  taskSplitter: createHttpTaskSplitter(apiUrl),
  notifier: createExpoNotifier(),
  sheetPresentation: nativeSheetPresentation,
  TimePicker: NativeTimePicker,
  SafeAreaProvider,
};

reloadOnTimeZoneChange();
registerRootComponent(() => createElement(App, { adapters }));
