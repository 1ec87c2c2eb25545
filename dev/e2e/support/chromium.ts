import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromiumPath() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const chromiumPath =
    CHROMIUM_PATH ??
    COMMAND_NAMES.flatMap(name =>
      PATH.split(path.delimiter).map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

export function getLaunchOptions() {
  return { executablePath: findChromiumPath(), args: FLAGS };
}
