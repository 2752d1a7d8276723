import { createHttpTaskSplitter } from './httpTaskSplitter';

const steps = [{ title: 'Open the document', minutes: 5 }];

function splitWithResponse(body, { status = 200, signal = new AbortController().signal } = {}) {
  globalThis.fetch = jest.fn(async () => new Response(body, { status }));
  return createHttpTaskSplitter('https://api.test').splitTask('Write the report', signal);
}

const getSentRequest = () => globalThis.fetch.mock.lastCall[0];

test('returns the steps of the response', async () => {
  await expect(splitWithResponse(JSON.stringify({ steps }))).resolves.toEqual(steps);
});

test('sends only the title', async () => {
  await splitWithResponse(JSON.stringify({ steps }));

  await expect(getSentRequest().text()).resolves.toBe('{"title":"Write the report"}');
});

test('passes the abort signal to the request', async () => {
  await splitWithResponse(JSON.stringify({ steps }), { signal: AbortSignal.abort() });

  expect(getSentRequest().signal.aborted).toBe(true);
});

test('rejects on an error status', async () => {
  await expect(splitWithResponse('{}', { status: 429 })).rejects.toThrow('status 429');
});

test.each(['', '<html>', '{}', '{"steps":[{"title":"Start","minutes":"5"}]}'])(
  'rejects the body %p',
  async (body) => {
    await expect(splitWithResponse(body)).rejects.toThrow();
  },
);
