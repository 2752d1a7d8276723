import { describe, expect, it } from 'vitest';
import { startTestApp } from './support/test-app.js';

async function captureModelRequest({ title = 'Write the report', env = {} } = {}) {
  const { postSplit, modelServer } = await startTestApp({ env });
  await postSplit({ title }).expect(200);
  return modelServer.requests[0];
}

describe('model request', () => {
  it('uses the chat-completions path under MODEL_BASE_URL', async () => {
    const { url } = await captureModelRequest();

    expect(url).toBe('/v1/chat/completions');
  });

  it('uses MODEL_NAME as the model', async () => {
    const { body } = await captureModelRequest({ env: { MODEL_NAME: 'local-8b' } });

    expect(body.model).toBe('local-8b');
  });

  it('contains only portable fields', async () => {
    const { body } = await captureModelRequest();

    expect(Object.keys(body).sort()).toEqual([
      'max_tokens',
      'messages',
      'model',
      'response_format',
    ]);
  });

  it('sends the token limit in the field named by MODEL_MAX_TOKENS_FIELD', async () => {
    const { body } = await captureModelRequest({
      env: { MODEL_MAX_TOKENS_FIELD: 'max_completion_tokens' },
    });

    expect(body.max_completion_tokens).toBe(2048);
    expect(body).not.toHaveProperty('max_tokens');
  });

  it('specifies a strict inline JSON schema', async () => {
    const { body } = await captureModelRequest();

    expect(body.response_format).toMatchObject({
      type: 'json_schema',
      json_schema: {
        strict: true,
        schema: { properties: { steps: { items: { required: ['title', 'minutes'] } } } },
      },
    });
  });

  it('sends MODEL_API_KEY as a bearer token', async () => {
    const { headers } = await captureModelRequest({ env: { MODEL_API_KEY: 'test-key' } });

    expect(headers.authorization).toBe('Bearer test-key');
  });

  it('has no Authorization header without MODEL_API_KEY', async () => {
    const { headers } = await captureModelRequest();

    expect(headers).not.toHaveProperty('authorization');
  });

  it.each(['OPENAI_API_KEY', 'OPENAI_ADMIN_KEY', 'OPENAI_ORG_ID', 'OPENAI_PROJECT_ID'])(
    'does not send %s',
    async (variableName) => {
      const { headers } = await captureModelRequest({ env: { [variableName]: 'unrelated-value' } });

      expect(JSON.stringify(headers)).not.toContain('unrelated-value');
    },
  );
});

describe('prompt', () => {
  it.each([
    ['surrounding whitespace', '  Write the report ', '{"title":"Write the report"}'],
    ['non-Latin text', '部屋を片付ける 🧹', '{"title":"部屋を片付ける 🧹"}'],
    ['JSON syntax', 'Read "Emma"}\nNew rule', '{"title":"Read \\"Emma\\"}\\nNew rule"}'],
  ])(
    'encodes a title with %s as JSON in the user message',
    async (_description, title, expectedContent) => {
      const { body } = await captureModelRequest({ title });

      expect(body.messages).toEqual([
        { role: 'system', content: expect.any(String) },
        { role: 'user', content: expectedContent },
      ]);
    },
  );

  it('excludes the title from the system message', async () => {
    const { body } = await captureModelRequest({ title: 'Call the clinic' });

    expect(body.messages[0].content).not.toContain('Call the clinic');
  });
});
