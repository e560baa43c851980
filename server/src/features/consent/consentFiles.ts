import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { LocalizedText } from '../../schemas/text.ts';

async function readTextFile(filePath: string): Promise<string> {
  const text = new TextDecoder('utf-8', { fatal: true })
    .decode(await readFile(filePath))
    .trim();
  if (text === '') {
    throw new Error(`${filePath} is empty`);
  }
  return text;
}

async function readLocalizedText(
  directory: string,
  documentName: string,
): Promise<LocalizedText> {
  return {
    ko: await readTextFile(path.join(directory, `${documentName}.ko.txt`)),
    en: await readTextFile(path.join(directory, `${documentName}.en.txt`)),
  };
}

export async function readConsentFiles(directory: string) {
  return {
    terms: await readLocalizedText(directory, 'terms'),
    privacy: await readLocalizedText(directory, 'privacy'),
  };
}
