import { format } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { DevAdaptersModule } from '../../dev/dev-adapters.module.js';
import { createApp } from '../../src/create-app.js';
import { createApiClient } from './api-client.js';
import { type ModelResponse, startModelServer } from './model-server.js';
import { EMPTY_SETTINGS } from './settings.js';

interface TestAppOptions {
  modelResponse?: ModelResponse;
  env?: Record<string, string | undefined>;
}

/** Starts the app in this process with a loopback model. Counters are in memory by default. */
export async function startTestApp({ modelResponse, env }: TestAppOptions = {}) {
  const modelServer = await startModelServer(modelResponse);
  const variables = { ...EMPTY_SETTINGS, ...modelServer.settings, ...env };
  for (const [name, value] of Object.entries(variables)) {
    vi.stubEnv(name, value);
  }

  const app = await createApp(DevAdaptersModule.register(), { abortOnError: false, logger: false });
  await app.listen(0, '127.0.0.1');
  onTestFinished(() => app.close());

  const errorLogs: string[] = [];
  const recordError = (...values: unknown[]) => errorLogs.push(format(...values.filter(Boolean)));
  app.useLogger({ log: () => {}, warn: recordError, error: recordError });

  const url = await app.getUrl();
  return { ...createApiClient(url), url, modelServer, errorLogs };
}
