import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { findFreePort } from '../../server/free-port';

const DEV_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export async function createServerEnvironment(databaseUrl) {
  const [port, previewPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
  ]);
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(port),
    PREVIEW_PORT: String(previewPort),
    PUBLIC_URL: `http://localhost:${port}`,
  };
}

/** Runs an entry point of dev/, such as `['start.ts', '--city', 'city.yml']`. */
export function spawnServer(scriptArguments, environment, spawnOptions = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', ...scriptArguments],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...environment },
      ...spawnOptions,
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exitResult = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));

  return {
    child,
    waitForExit: () => exitResult,
    /** Resolves to the output so far. Rejects with it if the process exits first. */
    waitUntilRunning: () =>
      new Promise((resolve, reject) => {
        child.stdout.on('data', () => {
          if (output.includes('is running')) {
            resolve(output);
          }
        });
        exitResult.then(() => reject(new Error(output)));
      }),
  };
}
