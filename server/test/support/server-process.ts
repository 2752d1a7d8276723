import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import packageJson from '../../package.json' with { type: 'json' };
import { EMPTY_SETTINGS } from './settings.js';

const STARTUP_TIMEOUT_MS = 25_000;

/** Runs the command of `scriptName` on a free port until the test finishes. */
export function spawnServer(
  scriptName: 'start:dev' | 'start:prod',
  env: Record<string, string> = {},
) {
  const child = spawn(packageJson.scripts[scriptName], {
    shell: true,
    env: { ...process.env, ...EMPTY_SETTINGS, NO_COLOR: '1', PORT: '0', ...env },
  });
  const closeEvent = once(child, 'close');

  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stopServer() {
    child.kill('SIGTERM');
    await closeEvent;
  }
  onTestFinished(stopServer);

  function parseUrl() {
    const port = /Listening on [^\s"]+:(\d+)/.exec(output)?.[1];
    if (!port) {
      throw new Error(`${scriptName} is not listening. Output:\n${output}`);
    }
    return `http://127.0.0.1:${port}`;
  }

  return {
    stopServer,
    getOutput: () => output,
    waitForUrl: () => vi.waitFor(parseUrl, STARTUP_TIMEOUT_MS),
    waitForExitCode: () => closeEvent.then(([exitCode]) => exitCode),
  };
}
