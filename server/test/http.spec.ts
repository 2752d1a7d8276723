import request from 'supertest';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { startTestApp } from './support/test-app.js';

describe('response headers', () => {
  it.each([
    ['a success', { title: 'Write the report' }],
    ['a parser error', '{'],
  ])('include the security headers after %s', async (_description, body) => {
    const { postSplit } = await startTestApp();

    const response = await postSplit(body);

    expect(response.headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  });

  it('omit X-Powered-By', async () => {
    const { getHealth } = await startTestApp();

    const response = await getHealth();

    expect(response.headers).not.toHaveProperty('x-powered-by');
  });
});

describe('an unknown route', () => {
  it('returns 404 without the URL', async () => {
    const { url } = await startTestApp();

    const response = await request(url).get('/split?title=clinic');

    expect(response.body).toEqual({ statusCode: 404, message: 'Not Found' });
  });
});

describe('openapi.json', () => {
  it.each([
    ['post', '/split', ['200', '400', '413', '415', '429', '502', '503', '504']],
    ['get', '/health', ['200', '503']],
  ])('lists every response of %s %s', (method, path, expectedStatuses) => {
    expect(Object.keys(openApiDocument.paths[path][method].responses)).toEqual(expectedStatuses);
  });
});
