import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { settingsSchema } from '../src/config/settings.js';
import { startTestApp } from './support/test-app.js';

async function stubEnvFile(content: string) {
  const directory = await mkdtemp(join(tmpdir(), 'waddle-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, '.env'), content);
  vi.spyOn(process, 'cwd').mockReturnValue(directory);
}

describe('.env', () => {
  it('supplies a setting that the environment lacks', async () => {
    await stubEnvFile('MODEL_NAME=local-8b');
    const { postSplit, modelServer } = await startTestApp({ env: { MODEL_NAME: undefined } });

    await postSplit();

    expect(modelServer.requests[0].body.model).toBe('local-8b');
  });

  it('is overridden by empty variables, which select the stand-ins', async () => {
    await stubEnvFile('MODEL_BASE_URL=invalid\nMODEL_NAME=local-8b\nDATABASE_URL=invalid');
    const { postSplit } = await startTestApp({
      env: { MODEL_BASE_URL: '', MODEL_NAME: '', DATABASE_URL: '' },
    });

    const response = await postSplit();

    expect(response.body.steps[0].title).toBe('Put what you need in front of you');
  });
});

describe('.env.example', () => {
  it('lists every setting', async () => {
    const variables = parseEnv(await readFile('.env.example', 'utf8'));

    expect(Object.keys(variables).sort()).toEqual(Object.keys(settingsSchema.shape).sort());
  });
});
