import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildCompletionResponse, buildStepsResponse } from './support/model-server.js';
import { startTestApp } from './support/test-app.js';

const TITLE = 'Call the clinic';

describe.each([
  {
    description: 'an error status',
    modelResponse: { status: 500, body: JSON.stringify({ error: { message: TITLE } }) },
    expectedLog: 'Model request failed: InternalServerError (status 500)',
  },
  {
    description: 'a body that is not JSON',
    modelResponse: { status: 200, body: TITLE },
    expectedLog: 'Model request failed: SyntaxError',
  },
  {
    description: 'no choices',
    modelResponse: { status: 200, body: '{"choices":[]}' },
    expectedLog: 'Completion has no content',
  },
  {
    description: 'empty content',
    modelResponse: buildCompletionResponse({ content: '', reasoning_content: TITLE }),
    expectedLog: 'Completion has no content',
  },
  {
    description: 'a refusal',
    modelResponse: buildCompletionResponse({ content: null, refusal: TITLE }),
    expectedLog: 'Completion is a refusal',
  },
  {
    description: 'a truncated completion',
    modelResponse: buildCompletionResponse({ content: `{"steps":[{"title":"${TITLE}` }, 'length'),
    expectedLog: 'Completion was truncated (maxOutputTokens 2048)',
  },
  {
    description: 'content that is not JSON',
    modelResponse: buildCompletionResponse({ content: TITLE }),
    expectedLog: 'Completion is not JSON that matches SplitResponse',
  },
  {
    description: 'a step without minutes',
    modelResponse: buildStepsResponse([{ title: TITLE }]),
    expectedLog: 'Completion is not JSON that matches SplitResponse',
  },
])('when the model returns $description', ({ modelResponse, expectedLog }) => {
  it('returns 502 without the title', async () => {
    const { postSplit } = await startTestApp({ modelResponse });

    const response = await postSplit({ title: TITLE });

    expect(response.status).toBe(502);
    expect(response.body).toEqual({
      statusCode: 502,
      error: 'Bad Gateway',
      message: 'The model returned no usable output',
    });
  });

  it('logs the cause without the title', async () => {
    const { postSplit, errorLogs } = await startTestApp({ modelResponse });

    await postSplit({ title: TITLE });

    expect(errorLogs).toEqual([`${expectedLog} ModelErrorFilter`]);
  });
});

describe('when the model server is unavailable', () => {
  it('returns 502 if the connection is refused', async () => {
    const { postSplit, modelServer } = await startTestApp();
    modelServer.stopServer();

    const response = await postSplit();

    expect(response.status).toBe(502);
  });

  it('does not retry after a 503', async () => {
    const { postSplit, modelServer } = await startTestApp({
      modelResponse: { status: 503, body: '{}' },
    });

    await postSplit();

    expect(modelServer.requests).toHaveLength(1);
  });
});

describe('when the model exceeds the timeout', () => {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  async function triggerTimeout() {
    const { postSplit, modelServer, errorLogs } = await startTestApp({ modelResponse: 'hang' });
    const [response] = await Promise.all([
      postSplit({ title: TITLE }),
      modelServer.waitForRequest().then(() => vi.advanceTimersByTime(18_000)),
    ]);
    return { response, errorLogs };
  }

  it('returns 504 after 18 seconds', async () => {
    const { response } = await triggerTimeout();

    expect(response.status).toBe(504);
    expect(response.body).toEqual({
      statusCode: 504,
      error: 'Gateway Timeout',
      message: 'The model request timed out',
    });
  });

  it('logs the cause without the title', async () => {
    const { errorLogs } = await triggerTimeout();

    expect(errorLogs).toEqual(['Model request timed out (timeout 18000 ms) ModelErrorFilter']);
  });

  it('returns 504 if the response stalls after its headers', async () => {
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    const { postSplit, modelServer } = await startTestApp({ modelResponse: 'hang' });
    const pendingStatus = postSplit().then((response) => response.status);
    const [, modelResponse] = await modelServer.waitForRequest();
    modelResponse.writeHead(200, { 'Content-Type': 'application/json' }).write('{');
    await fetchSpy.mock.results[0].value;
    await setImmediate();

    vi.advanceTimersByTime(18_000);

    expect(await pendingStatus).toBe(504);
  });
});

describe('when the client disconnects', () => {
  async function disconnectDuringModelRequest() {
    const { postSplit, modelServer, errorLogs } = await startTestApp({ modelResponse: 'hang' });
    const splitRequest = postSplit();
    splitRequest.end(() => {});
    const [, modelResponse] = await modelServer.waitForRequest();

    void splitRequest.abort();
    await once(modelResponse, 'close');
    return { modelResponse, errorLogs };
  }

  // The test's timeout is below the model's, which also closes the connection.
  it('aborts the model request', { timeout: 15_000 }, async () => {
    const { modelResponse } = await disconnectDuringModelRequest();

    expect(modelResponse.destroyed).toBe(true);
  });

  it('logs no model failure', async () => {
    const { errorLogs } = await disconnectDuringModelRequest();

    expect(errorLogs).toEqual([]);
  });
});
