import { describe, expect, it } from 'vitest';
import { startTestApp } from './support/test-app.js';

describe('without a trusted proxy', () => {
  it('ignores X-Forwarded-For', async () => {
    const { postSplitFrom } = await startTestApp({ env: { CLIENT_HOURLY_LIMIT: '1' } });
    await postSplitFrom('192.0.2.1').expect(200);

    const response = await postSplitFrom('192.0.2.2');

    expect(response.status).toBe(429);
  });
});

describe('behind one trusted proxy', () => {
  const env = { CLIENT_HOURLY_LIMIT: '1', TRUSTED_PROXY_HOP_COUNT: '1' };

  it.each([
    ['IPv4 addresses', '192.0.2.1', '192.0.2.2'],
    ['IPv4-mapped addresses', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
    ['IPv4 addresses with ports', '192.0.2.1:5678', '192.0.2.2:5678'],
    ['IPv6 addresses with ports', '[2001:db8:0:1::1]:5678', '[2001:db8:0:2::1]:5678'],
    ['IPv6 /64 networks', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('counts two %s separately', async (_description, firstAddress, secondAddress) => {
    const { postSplitFrom } = await startTestApp({ env });
    await postSplitFrom(firstAddress).expect(200);

    const response = await postSplitFrom(secondAddress);

    expect(response.status).toBe(200);
  });

  it.each([
    ['an IPv4 address and its mapped form', '192.0.2.1', '::ffff:192.0.2.1'],
    ['two addresses in one IPv6 /64 network', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['headers that differ before the last hop', '192.0.2.8, 192.0.2.1', '192.0.2.9, 192.0.2.1'],
    ['one address with two ports', '192.0.2.1:5678', '192.0.2.1:5679'],
    ['two invalid addresses', 'first', 'second'],
  ])('counts %s as one client', async (_description, firstHeader, secondHeader) => {
    const { postSplitFrom } = await startTestApp({ env });
    await postSplitFrom(firstHeader).expect(200);

    const response = await postSplitFrom(secondHeader);

    expect(response.status).toBe(429);
  });
});
