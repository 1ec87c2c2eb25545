import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const OPERATOR_PATH = fileURLToPath(
  new URL('../../operator.ts', import.meta.url),
);

/** Starts an operator command that has only `environment`. `completion` resolves when it has exited. */
export function startOperator(commandArguments, environment) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', OPERATOR_PATH, ...commandArguments],
    { env: environment },
  );
  onTestFinished(() => child.kill());
  const completion = Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]).then(([[exitCode], stdout, stderr]) => ({ exitCode, stdout, stderr }));
  return { child, completion };
}
