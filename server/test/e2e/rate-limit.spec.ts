import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createMigratedDatabase, queryDatabase } from '../support/database.js';
import { startTestApp } from '../support/test-app.js';

async function startAppWithLimits(limits = {}) {
  const databaseUrl = await createMigratedDatabase();
  const app = await startTestApp({
    env: { DATABASE_URL: databaseUrl, TRUSTED_PROXY_HOP_COUNT: '1', ...limits },
  });
  return { ...app, databaseUrl };
}

beforeEach(() => {
  vi.setSystemTime('2030-01-01T12:00:00Z');
});
afterEach(() => {
  vi.useRealTimers();
});

describe.each([
  {
    settingName: 'CLIENT_HOURLY_LIMIT',
    expectedRetryAfter: '3000',
    expiryTime: '2030-01-01T13:00:00Z',
  },
  {
    settingName: 'GLOBAL_DAILY_LIMIT',
    expectedRetryAfter: '85800',
    expiryTime: '2030-01-02T12:00:00Z',
  },
])('over $settingName', ({ settingName, expectedRetryAfter, expiryTime }) => {
  async function exhaustLimit() {
    const app = await startAppWithLimits({ [settingName]: '1' });
    await app.postSplit().expect(200);
    return app;
  }

  it('returns 429', async () => {
    const { postSplit } = await exhaustLimit();

    const response = await postSplit();

    expect(response.status).toBe(429);
    expect(response.body).toEqual({ statusCode: 429, message: 'The request limit is exceeded' });
  });

  it('does not call the model again', async () => {
    const { postSplit, modelServer } = await exhaustLimit();

    await postSplit();

    expect(modelServer.requests).toHaveLength(1);
  });

  it('sets Retry-After to the rest of the window, rounded up', async () => {
    const { postSplit } = await exhaustLimit();
    vi.setSystemTime('2030-01-01T12:10:00.900Z');

    const response = await postSplit();

    expect(response.headers['retry-after']).toBe(expectedRetryAfter);
  });

  it('returns 200 once the window expires', async () => {
    const { postSplit } = await exhaustLimit();
    vi.setSystemTime(expiryTime);

    const response = await postSplit();

    expect(response.status).toBe(200);
  });
});

describe('both limits', () => {
  it('sets Retry-After to the later expiry if both are exhausted', async () => {
    const { postSplit } = await startAppWithLimits({
      CLIENT_HOURLY_LIMIT: '1',
      GLOBAL_DAILY_LIMIT: '1',
    });
    await postSplit().expect(200);

    const response = await postSplit();

    expect(response.headers['retry-after']).toBe('86400');
  });

  it('does not count a request over the client limit against the global limit', async () => {
    const { postSplitFrom } = await startAppWithLimits({
      CLIENT_HOURLY_LIMIT: '1',
      GLOBAL_DAILY_LIMIT: '2',
    });
    await postSplitFrom('192.0.2.1').expect(200);
    await postSplitFrom('192.0.2.1').expect(429);

    const response = await postSplitFrom('192.0.2.2');

    expect(response.status).toBe(200);
  });
});

describe('default limits', () => {
  it.each([
    ['client', 30],
    ['global', 5000],
  ])('limits the %s counter to %i requests', async (keyPrefix, expectedLimit) => {
    const { postSplit, databaseUrl } = await startAppWithLimits();
    await postSplit().expect(200);
    await queryDatabase(
      databaseUrl,
      `UPDATE rate_limits SET points = ${expectedLimit - 1} WHERE key LIKE '${keyPrefix}:%'`,
    );

    const responses = [await postSplit(), await postSplit()];

    expect(responses.map((response) => response.status)).toEqual([200, 429]);
  });
});
