import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createTemporaryDirectory } from './temporaryFiles.ts';

const executeFile = promisify(execFile);
const serverDirectory = path.resolve(import.meta.dirname, '../../..');

// The build must take its settings from its own .env file.
const childEnvironment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|PG\w+)$/.test(name),
  ),
);

/** Returns a directory that is laid out like server/ after a build, without sources, dev/ or test/. */
export async function createProductionBuild(
  settings: Record<string, string>,
): Promise<string> {
  // Inside server/, so that Node resolves packages from server/node_modules.
  const buildRoot = path.join(serverDirectory, 'build');
  await mkdir(buildRoot, { recursive: true });
  const directory = await createTemporaryDirectory(buildRoot);
  // `npm run typecheck` covers the types.
  await runNpmScript(serverDirectory, 'build', [
    '--noCheck',
    '--outDir',
    path.join(directory, 'dist'),
  ]);
  for (const name of ['package.json', 'migrations', 'consent']) {
    await cp(path.join(serverDirectory, name), path.join(directory, name), {
      recursive: true,
    });
  }
  await writeFile(
    path.join(directory, '.env'),
    Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`),
  );
  return directory;
}

/** Returns standard output, and rejects unless the exit code is 0. */
export async function runNpmScript(
  directory: string,
  scriptName: string,
  scriptArguments: string[] = [],
): Promise<string> {
  const { stdout } = await executeFile(
    'npm',
    [
      'run',
      '--silent',
      '--no-update-notifier',
      scriptName,
      '--',
      ...scriptArguments,
    ],
    { cwd: directory, env: childEnvironment },
  );
  return stdout;
}

/** Returns the server's URL. The server stops when the test finishes. */
export function startProductionServer(directory: string): Promise<string> {
  const serverProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: directory,
    env: childEnvironment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'close');
  onTestFinished(async () => {
    serverProcess.kill('SIGTERM');
    await exitPromise;
  });
  return new Promise((resolve, reject) => {
    let lastLogLine = '';
    createInterface(serverProcess.stdout)
      .on('line', line => {
        lastLogLine = line;
        if (line.includes('Server started')) {
          const { port } = JSON.parse(line) as { port: number };
          resolve(`http://127.0.0.1:${port}`);
        }
      })
      .on('close', () => reject(new Error(`Server exited: ${lastLogLine}`)));
  });
}
