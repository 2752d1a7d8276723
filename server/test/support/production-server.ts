import { createApiClient } from './api-client.js';
import { spawnServer } from './server-process.js';

/** Starts the production build in a child process and waits until it listens. */
export async function startProductionServer(env: Record<string, string>) {
  const server = spawnServer('start:prod', {
    CLIENT_HASH_SECRET: 'client-hash-secret-for-the-test-suite',
    ...env,
  });
  const url = await server.waitForUrl();
  return { ...server, ...createApiClient(url), url };
}
