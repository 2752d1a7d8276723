import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createMigratedDatabase } from '../support/database.js';
import { startTestApp } from '../support/test-app.js';

describe.each([
  ['closes its connections', 'reset'],
  ['stops responding', 'discard'],
] as const)('when PostgreSQL %s', (_description, proxyMode) => {
  async function startOutage() {
    const proxy = await startDatabaseProxy(await createMigratedDatabase());
    const app = await startTestApp({ env: { DATABASE_URL: proxy.url } });
    await app.getHealth().expect(200);
    proxy.setMode(proxyMode);
    return { ...app, proxy };
  }

  it('returns 503', async () => {
    const { postSplit } = await startOutage();

    const response = await postSplit();

    expect(response.status).toBe(503);
    expect(response.body).toEqual({
      statusCode: 503,
      error: 'Service Unavailable',
      message: 'The database is unavailable',
    });
  });

  it('does not call the model', async () => {
    const { postSplit, modelServer } = await startOutage();

    await postSplit();

    expect(modelServer.requests).toEqual([]);
  });

  it('fails the health check on a pooled connection and on a new one', async () => {
    const { getHealth } = await startOutage();

    const responses = [await getHealth(), await getHealth()];

    expect(responses.map((response) => response.status)).toEqual([503, 503]);
  });

  it('recovers without a restart', async () => {
    const { postSplit, proxy } = await startOutage();
    await postSplit().expect(503);
    proxy.setMode('forward');

    const response = await postSplit();

    expect(response.status).toBe(200);
  });
});
