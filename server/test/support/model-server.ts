import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type OpenAI from 'openai';
import { onTestFinished } from 'vitest';

/** With `'hang'`, the server accepts the request and never responds. */
export type ModelResponse = { status: number; body: string } | 'hang';

interface RecordedRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: OpenAI.ChatCompletionCreateParams;
}

export function buildCompletionResponse(message: object, finishReason = 'stop') {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return { status: 200, body: JSON.stringify({ object: 'chat.completion', choices: [choice] }) };
}

export function buildStepsResponse(steps: object[]) {
  return buildCompletionResponse({ content: JSON.stringify({ steps }) });
}

/** Starts a loopback chat-completions server that records its requests until the test finishes. */
export async function startModelServer(
  modelResponse = buildStepsResponse([{ title: 'Open the document', minutes: 5 }]),
) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as RecordedRequest['body'];
    requests.push({ url: request.url, headers: request.headers, body });

    if (modelResponse !== 'hang') {
      response.writeHead(modelResponse.status, { 'Content-Type': 'application/json' });
      response.end(modelResponse.body);
    }
  });

  function stopServer() {
    server.close();
    server.closeAllConnections();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(stopServer);

  const { port } = server.address() as AddressInfo;
  const settings = { MODEL_BASE_URL: `http://127.0.0.1:${port}/v1`, MODEL_NAME: 'test-model' };
  return { settings, requests, stopServer, waitForRequest: () => once(server, 'request') };
}
