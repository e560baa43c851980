import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'vite';

/** Global setup. Returns the teardown function. */
export default async function buildPreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'maru-preview-'));
  await build({
    configFile: join(import.meta.dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
  process.env.MARU_PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
