import { isDeepStrictEqual } from 'node:util';
import type { OperatorDependencies } from '../../dependencies.ts';
import {
  getConsentDocument,
  publishConsentDocument,
} from '../consent/consent.ts';
import { readConsentFiles } from '../consent/consentFiles.ts';
import { consentDocuments } from '../consent/tables.ts';

/** Publishes nothing if the texts are unchanged, because a new version makes every user consent again. */
export async function publishConsentFiles(
  dependencies: OperatorDependencies,
  directory: string,
): Promise<{ version: string; isNewVersion: boolean }> {
  const texts = await readConsentFiles(directory).catch((cause: Error) => {
    throw new Error(
      `${directory} must contain terms.ko.txt, terms.en.txt, privacy.ko.txt and privacy.en.txt in UTF-8 (${cause.message})`,
      { cause },
    );
  });
  if ((await dependencies.db.$count(consentDocuments)) > 0) {
    const { version, terms, privacy } = await getConsentDocument(dependencies);
    if (isDeepStrictEqual(texts, { terms, privacy })) {
      return { version, isNewVersion: false };
    }
  }
  return {
    version: await publishConsentDocument(dependencies, texts),
    isNewVersion: true,
  };
}
