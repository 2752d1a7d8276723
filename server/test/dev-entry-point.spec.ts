import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { startModelServer } from './support/model-server.js';
import { spawnServer } from './support/server-process.js';

function postSplit(url: string) {
  return request(url)
    .post('/split')
    .set('Origin', 'http://localhost:8081')
    .send({ title: 'Write the report' });
}

describe('dev entry point', () => {
  it("returns the configured model's steps", async () => {
    const modelServer = await startModelServer();
    const server = spawnServer('start:dev', modelServer.settings);

    const response = await postSplit(await server.waitForUrl());

    expect(response.body).toEqual({ steps: [{ title: 'Open the document', minutes: 5 }] });
  });

  it('returns four fixed steps if no model is configured', async () => {
    const server = spawnServer('start:dev');

    const response = await postSplit(await server.waitForUrl());

    expect(response.body).toEqual({
      steps: [
        { title: 'Put what you need in front of you', minutes: 5 },
        { title: 'Write down three small parts of it', minutes: 5 },
        { title: 'Do the easiest part, roughly', minutes: 15 },
        { title: 'Look it over and note what comes next', minutes: 10 },
      ],
    });
  });

  it('logs one line about connecting a model if none is configured', async () => {
    const server = spawnServer('start:dev');

    await server.waitForUrl();

    expect(server.getOutput().match(/No model.*/g)).toEqual([
      'No model is configured, so a stand-in returns 4 fixed steps. To connect one, set MODEL_BASE_URL and MODEL_NAME (and MODEL_API_KEY if needed) in server/.env.',
    ]);
  });

  it('enables CORS', async () => {
    const server = spawnServer('start:dev');

    const response = await postSplit(await server.waitForUrl());

    expect(response.headers['access-control-allow-origin']).toBe('*');
  });

  it.each([
    ['MODEL_NAME', 'MODEL_NAME: is required when MODEL_BASE_URL is set'],
    ['MODEL_BASE_URL', 'MODEL_BASE_URL: is required when MODEL_NAME is set'],
  ])('exits with code 1 if only %s is missing', async (settingName, expectedMessage) => {
    const modelServer = await startModelServer();
    const server = spawnServer('start:dev', { ...modelServer.settings, [settingName]: '' });

    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toContain(expectedMessage);
  });
});
