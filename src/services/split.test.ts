import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpTaskSplitter } from '@/adapters/httpTaskSplitter';

import { proposeSteps } from './split';

const { signal } = new AbortController();

afterEach(() => jest.useRealTimers());

test('rejects a reply with 2 steps', async () => {
  const splitter = { splitTask: async () => Array(2).fill({ title: 'Start', minutes: 5 }) };

  await expect(proposeSteps(splitter, 'Write the report', signal)).rejects.toThrow('too few');
});

test('rejects after 20 s when the response body stalls', async () => {
  const server = createServer((_request, response) => response.write('{"steps":')).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const splitter = createHttpTaskSplitter(`http://127.0.0.1:${server.address().port}`);
  jest.useFakeTimers();
  const stepsPromise = proposeSteps(splitter, 'Write the report', signal);
  await fetchSpy.mock.results[0].value;

  jest.advanceTimersByTime(20_000);

  await expect(stepsPromise).rejects.toMatchObject({ name: 'AbortError' });
});
