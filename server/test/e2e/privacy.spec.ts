import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createMigratedDatabase, queryDatabase } from '../support/database.js';
import {
  buildCompletionResponse,
  buildStepsResponse,
  startModelServer,
} from '../support/model-server.js';
import { startProductionServer } from '../support/production-server.js';

const PRIVATE_VALUES = /private-title|private-step|private-key|192\.0\.2\.1/;

async function startDeployment(
  modelResponse = buildStepsResponse([{ title: 'private-step', minutes: 5 }]),
) {
  const modelServer = await startModelServer(modelResponse);
  const databaseUrl = await createMigratedDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await startProductionServer({
    ...modelServer.settings,
    MODEL_API_KEY: 'private-key',
    DATABASE_URL: proxy.url,
    CLIENT_HOURLY_LIMIT: '1',
    TRUSTED_PROXY_HOP_COUNT: '1',
  });

  function postSplit(body: object | string = { title: 'private-title' }) {
    return server.postSplit(body).set('X-Forwarded-For', '192.0.2.1');
  }

  /** Stops the server first, so that its output is complete. */
  async function readLogsAndRows() {
    await server.stopServer();
    const rows = await queryDatabase(databaseUrl, 'SELECT * FROM rate_limits');
    return server.getOutput() + JSON.stringify(rows);
  }

  return { url: server.url, databaseUrl, proxy, postSplit, readLogsAndRows };
}

describe('the title, steps, API key and client address', () => {
  it('are not recorded after a success', async () => {
    const { postSplit, readLogsAndRows } = await startDeployment();

    await postSplit().expect(200);

    expect(await readLogsAndRows()).not.toMatch(PRIVATE_VALUES);
  });

  it.each([
    { description: 'malformed JSON', body: '[private-title]', expectedStatus: 400 },
    {
      description: 'a long title',
      body: { title: 'private-title'.repeat(7) },
      expectedStatus: 400,
    },
    {
      description: 'a large body',
      body: { title: 'private-title'.repeat(2000) },
      expectedStatus: 413,
    },
    {
      description: 'a model error that quotes them',
      modelResponse: { status: 401, body: '{"error":{"message":"private-key private-title"}}' },
      expectedStatus: 502,
    },
    {
      description: 'invalid model output',
      modelResponse: buildCompletionResponse({ content: 'private-step' }),
      expectedStatus: 502,
    },
  ])(
    'are not returned or recorded after $description',
    async ({ body, modelResponse, expectedStatus }) => {
      const { postSplit, readLogsAndRows } = await startDeployment(modelResponse);

      const response = await postSplit(body).expect(expectedStatus);

      expect(response.text).not.toMatch(PRIVATE_VALUES);
      expect(await readLogsAndRows()).not.toMatch(PRIVATE_VALUES);
    },
  );

  it('are not recorded over the limit', async () => {
    const { postSplit, readLogsAndRows } = await startDeployment();
    await postSplit().expect(200);

    await postSplit().expect(429);

    expect(await readLogsAndRows()).not.toMatch(PRIVATE_VALUES);
  });

  it('are not recorded during a database outage', async () => {
    const { postSplit, proxy, readLogsAndRows } = await startDeployment();
    proxy.setMode('reset');

    await postSplit().expect(503);

    expect(await readLogsAndRows()).not.toMatch(PRIVATE_VALUES);
  });

  it('are not recorded from a URL', async () => {
    const { url, readLogsAndRows } = await startDeployment();

    await request(url).get('/private-title?title=private-title').expect(404);

    expect(await readLogsAndRows()).not.toMatch(PRIVATE_VALUES);
  });
});

describe('the rate_limits table', () => {
  it('identifies a client by the HMAC-SHA256 of its address', async () => {
    const { postSplit, databaseUrl } = await startDeployment();

    await postSplit();

    expect(await queryDatabase(databaseUrl, 'SELECT * FROM rate_limits ORDER BY key')).toEqual([
      {
        key: 'client:36d2b10774a44c917f07453408546ac85e94262690c69f19309bf0cc31cd5633',
        points: 1,
        expire: expect.any(Date),
      },
      { key: 'global:all', points: 1, expire: expect.any(Date) },
    ]);
  });
});
