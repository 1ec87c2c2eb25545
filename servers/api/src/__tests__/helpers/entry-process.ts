import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { WAIT_OPTIONS } from './database-locks';
import { TEST_ENVIRONMENT } from './test-app';

/** Runs a production entry point, such as server.ts, until it exits or, by default, the test ends. */
export function startEntryProcess(
  fileName,
  environment,
  commandArguments = [],
  registerCleanup = onTestFinished,
) {
  const entryPath = fileURLToPath(
    new URL(`../../${fileName}`, import.meta.url),
  );
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', entryPath, ...commandArguments],
    {
      env: { ...TEST_ENVIRONMENT, PORT: '0', ...environment },
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  registerCleanup(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  let output = '';
  child.stdout.on('data', data => (output += data));
  child.stderr.on('data', data => (output += data));

  async function waitForOutput(pattern) {
    await vi.waitFor(() => expect(output).toMatch(pattern), WAIT_OPTIONS);
    return output.match(pattern);
  }

  return { child, exitCode, getOutput: () => output, waitForOutput };
}

/** Starts the production API on a free port. */
export async function startServerProcess(environment, registerCleanup) {
  const server = startEntryProcess(
    'server.ts',
    environment,
    [],
    registerCleanup,
  );
  const [origin] = await server.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
  return { ...server, origin };
}
