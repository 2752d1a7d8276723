import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { createHttpTaskSplitter } from '@/adapters/httpTaskSplitter';
import { App } from '@/app/App';
import type { Adapters } from '@/ports/Adapters';

import { FakeNotifier } from './fakes/FakeNotifier';
import { FakeTaskSplitter } from './fakes/FakeTaskSplitter';
import { previewOptions } from './preview/options';
import { openPreviewSqlExecutor, storeRequestedDataset } from './preview/previewDatabase';
import { PreviewSafeAreaProvider } from './preview/PreviewSafeAreaProvider';
import { previewSheetPresentation } from './preview/previewSheetPresentation';
import { PreviewTimePicker } from './preview/PreviewTimePicker';

const { splitterMode, apiUrl, notificationPermission, fontScale } = previewOptions;

// react-native-web always reports a font scale of 1.
Object.assign(Dimensions.get('window'), { fontScale });

const notifier = new FakeNotifier(notificationPermission);
// Exposes the pending reminders to the browser's console and the end-to-end tests.
Object.assign(window, { fakeNotifier: notifier });

const adapters: Adapters = {
  openSqlExecutor: openPreviewSqlExecutor,
  taskSplitter: splitterMode ? new FakeTaskSplitter(splitterMode) : createHttpTaskSplitter(apiUrl),
  notifier,
  sheetPresentation: previewSheetPresentation,
  TimePicker: PreviewTimePicker,
  SafeAreaProvider: PreviewSafeAreaProvider,
};

void storeRequestedDataset().then(() => registerRootComponent(() => <App adapters={adapters} />));
