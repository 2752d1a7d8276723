import { describe, expect, it, vi } from 'vitest';
import { createMigratedDatabase } from '../support/database.js';
import {
  buildStepsResponse,
  type ModelResponse,
  startModelServer,
} from '../support/model-server.js';
import { startProductionServer } from '../support/production-server.js';

async function startDependencies(modelResponse?: ModelResponse) {
  const modelServer = await startModelServer(modelResponse);
  const settings = { ...modelServer.settings, DATABASE_URL: await createMigratedDatabase() };
  return { modelServer, settings };
}

describe('production build', () => {
  it("returns the configured model's steps", async () => {
    const { settings } = await startDependencies();
    const server = await startProductionServer(settings);

    const response = await server.postSplit();

    expect(response.body).toEqual({ steps: [{ title: 'Open the document', minutes: 5 }] });
  });

  it('does not enable CORS', async () => {
    const { settings } = await startDependencies();
    const server = await startProductionServer(settings);

    const response = await server.postSplit().set('Origin', 'http://localhost:8081');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('logs a request as one JSON line', async () => {
    const { settings } = await startDependencies();
    const server = await startProductionServer(settings);

    await server.postSplit();
    await server.stopServer();

    const logLines = server.getOutput().trim().split('\n');
    expect(logLines.map((line) => JSON.parse(line))).toContainEqual({
      level: 'log',
      pid: expect.any(Number),
      timestamp: expect.any(Number),
      context: 'Request',
      message: 'Request completed',
      params: { method: 'POST', route: '/split', statusCode: 200, durationMs: expect.any(Number) },
    });
  });

  it('completes a pending request after SIGTERM, then exits with code 0', async () => {
    const { settings, modelServer } = await startDependencies('hang');
    const server = await startProductionServer(settings);
    const pendingStatus = server.postSplit().then((response) => response.status);
    const [, modelResponse] = await modelServer.waitForRequest();

    void server.stopServer();
    await vi.waitFor(() => expect(server.getHealth()).rejects.toThrow('ECONNREFUSED'), 10_000);
    modelResponse.writeHead(200, { 'Content-Type': 'application/json' });
    modelResponse.end(buildStepsResponse([{ title: 'Open the document', minutes: 5 }]).body);

    expect(await pendingStatus).toBe(200);
    expect(await server.waitForExitCode()).toBe(0);
  });

  it.each(['CLIENT_HOURLY_LIMIT', 'GLOBAL_DAILY_LIMIT'])(
    'enforces %s across a restart',
    async (settingName) => {
      const { settings } = await startDependencies();
      const env = { ...settings, [settingName]: '1' };
      const server = await startProductionServer(env);
      await server.postSplit().expect(200);
      await server.stopServer();
      const restartedServer = await startProductionServer(env);

      const response = await restartedServer.postSplit();

      expect(response.status).toBe(429);
    },
  );

  it('makes 100 model calls for 500 concurrent requests to two instances limited to 100', async () => {
    const { settings, modelServer } = await startDependencies();
    const env = { ...settings, CLIENT_HOURLY_LIMIT: '500', GLOBAL_DAILY_LIMIT: '100' };
    const servers = await Promise.all([startProductionServer(env), startProductionServer(env)]);

    const responses = await Promise.all(
      Array.from({ length: 500 }, (_, index) => servers[index % 2].postSplit()),
    );

    expect(modelServer.requests).toHaveLength(100);
    expect(responses.filter((response) => response.status === 200)).toHaveLength(100);
  });
});
