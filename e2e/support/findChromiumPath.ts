import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const executableNames = ['chromium', 'chromium-browser'];

export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(`CHROMIUM_PATH (${CHROMIUM_PATH}) does not exist`);
    }
    return CHROMIUM_PATH;
  }

  const executablePath = PATH.split(delimiter)
    .flatMap(directory => executableNames.map(name => join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has no ${executableNames.join(' or ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
