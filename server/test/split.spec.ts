import { describe, expect, it } from 'vitest';
import { buildStepsResponse } from './support/model-server.js';
import { startTestApp } from './support/test-app.js';

describe('POST /split', () => {
  it("returns 200 with the model's steps in order", async () => {
    const { postSplit } = await startTestApp({
      modelResponse: buildStepsResponse([
        { title: 'Open the document', minutes: 5 },
        { title: 'List three headings', minutes: 10 },
        { title: 'Draft the first section', minutes: 15 },
      ]),
    });

    const response = await postSplit({ title: 'Write the report' });

    expect(response.status).toBe(200);
    expect(response.body).toEqual({
      steps: [
        { title: 'Open the document', minutes: 5 },
        { title: 'List three headings', minutes: 10 },
        { title: 'Draft the first section', minutes: 15 },
      ],
    });
  });

  it('returns out-of-range values unchanged', async () => {
    const { postSplit } = await startTestApp({
      modelResponse: buildStepsResponse([{ title: 'Write everything', minutes: 90.5 }]),
    });

    const response = await postSplit();

    expect(response.body).toEqual({ steps: [{ title: 'Write everything', minutes: 90.5 }] });
  });

  it('omits step fields that are not in the contract', async () => {
    const { postSplit } = await startTestApp({
      modelResponse: buildStepsResponse([{ title: 'Open the document', minutes: 5, note: 'Easy' }]),
    });

    const response = await postSplit();

    expect(response.body).toEqual({ steps: [{ title: 'Open the document', minutes: 5 }] });
  });

  it('accepts a title of 80 graphemes with several code points each', async () => {
    const { postSplit } = await startTestApp();

    const response = await postSplit({ title: '👩🏽‍❤️‍💋‍👨🏿'.repeat(80) });

    expect(response.status).toBe(200);
  });

  it('accepts a body of exactly 16 KB', async () => {
    const { postSplit } = await startTestApp();

    const response = await postSplit('{"title":"Write the report"}'.padEnd(16_384));

    expect(response.status).toBe(200);
  });

  describe.each([
    {
      description: 'a missing title',
      body: {},
      expectedStatus: 400,
      expectedMessage: ['title: Invalid input: expected string, received undefined'],
    },
    {
      description: 'a numeric title',
      body: { title: 42 },
      expectedStatus: 400,
      expectedMessage: ['title: Invalid input: expected string, received number'],
    },
    {
      description: 'a blank title',
      body: { title: ' \u200b\n' },
      expectedStatus: 400,
      expectedMessage: ['title: must not be blank'],
    },
    {
      description: 'a title of 81 graphemes',
      body: { title: 'a'.repeat(81) },
      expectedStatus: 400,
      expectedMessage: ['title: must have at most 80 graphemes'],
    },
    {
      description: 'a title of one grapheme with 1,280 combining accents',
      body: { title: `a${'\u0301'.repeat(1280)}` },
      expectedStatus: 400,
      expectedMessage: ['title: must have a length of at most 1280'],
    },
    {
      description: 'an unknown field',
      body: { title: 'Write the report', 'Call the clinic': true },
      expectedStatus: 400,
      expectedMessage: ['Request body has an unknown field; only title is allowed'],
    },
    {
      description: 'malformed JSON',
      body: '{"title": Call the clinic}',
      expectedStatus: 400,
      expectedMessage: 'Request body is not valid JSON',
    },
    {
      description: 'a form body',
      body: 'title=Write',
      contentType: 'application/x-www-form-urlencoded',
      expectedStatus: 400,
      expectedMessage: ['Request body must be a JSON object'],
    },
    {
      description: 'a body over 16 KB',
      body: '{"title":"Write the report"}'.padEnd(16_385),
      expectedStatus: 413,
      expectedMessage: 'request entity too large',
    },
    {
      description: 'an unsupported charset',
      body: '{"title":"Write the report"}',
      contentType: 'application/json; charset=latin1',
      expectedStatus: 415,
      expectedMessage: 'unsupported charset "LATIN1"',
    },
  ])(
    'with $description',
    ({ body, contentType = 'application/json', expectedStatus, expectedMessage }) => {
      it(`returns ${expectedStatus} with the cause`, async () => {
        const { postSplit } = await startTestApp();

        const response = await postSplit(body).type(contentType);

        expect(response.status).toBe(expectedStatus);
        expect(response.body.message).toEqual(expectedMessage);
      });

      it('does not call the model', async () => {
        const { postSplit, modelServer } = await startTestApp();

        await postSplit(body).type(contentType);

        expect(modelServer.requests).toEqual([]);
      });

      it('consumes neither limit', async () => {
        const { postSplit } = await startTestApp({
          env: { CLIENT_HOURLY_LIMIT: '1', GLOBAL_DAILY_LIMIT: '1' },
        });
        await postSplit(body).type(contentType);

        const response = await postSplit();

        expect(response.status).toBe(200);
      });
    },
  );
});
