import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

export async function createTemporaryDirectory(
  parentDirectory = tmpdir(),
): Promise<string> {
  const directory = await mkdtemp(path.join(parentDirectory, 'maru-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array,
): Promise<string> {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(filePath, content);
  return filePath;
}
