import type { ComponentType, PropsWithChildren } from 'react';

import type { Notifier } from './Notifier';
import type { SheetPresentation } from './SheetPresentation';
import type { SqlExecutor } from './SqlExecutor';
import type { TaskSplitter } from './TaskSplitter';
import type { TimePicker } from './TimePicker';

/** The implementations that an entry point passes to the app. */
export interface Adapters {
  openSqlExecutor: () => Promise<SqlExecutor>;
  taskSplitter: TaskSplitter;
  notifier: Notifier;
  sheetPresentation: SheetPresentation;
  TimePicker: TimePicker;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
