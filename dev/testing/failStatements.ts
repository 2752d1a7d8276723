import type { SqlJsExecutor } from '@dev/fakes/SqlJsExecutor';

/** Makes the statements that match `pattern` throw, and silences the warning that the app logs. */
export function failStatements(executor: SqlJsExecutor, pattern: RegExp) {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  executor.failurePattern = pattern;
}
