import { describe, expect, it } from 'vitest';
import { spawnServer } from '../support/server-process.js';

describe('production settings', () => {
  it('exits with code 1 and names each missing setting', async () => {
    const server = spawnServer('start:prod');

    expect(await server.waitForExitCode()).toBe(1);
    expect(server.getOutput()).toContain('MODEL_BASE_URL: is required');
    expect(server.getOutput()).toContain('MODEL_NAME: is required');
    expect(server.getOutput()).toContain('DATABASE_URL: is required');
    expect(server.getOutput()).toContain('CLIENT_HASH_SECRET: is required');
  });

  it.each([
    ['MODEL_BASE_URL', 'localhost:8080/v1', 'MODEL_BASE_URL: must be an http(s) URL'],
    ['DATABASE_URL', 'mysql://user:password@127.0.0.1', 'DATABASE_URL: must be a postgres:// URL'],
    ['CLIENT_HASH_SECRET', 'short-secret', 'CLIENT_HASH_SECRET: must have at least 32 characters'],
  ])(
    'exits with code 1 and names an invalid %s without its value',
    async (settingName, value, expectedMessage) => {
      const server = spawnServer('start:prod', { [settingName]: value });

      expect(await server.waitForExitCode()).toBe(1);
      expect(server.getOutput()).toContain(expectedMessage);
      expect(server.getOutput()).not.toContain(value);
    },
  );
});
