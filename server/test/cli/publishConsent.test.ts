import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { createUser } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { runCommand } from './support/runCommand.ts';
import { createTemporaryDirectory } from './support/temporaryFiles.ts';

const environment = useTestEnvironment();

async function publishKoreanTerms(content) {
  const directory = await createTemporaryDirectory();
  await cp(new URL('../../consent', import.meta.url), directory, {
    recursive: true,
  });
  await writeFile(path.join(directory, 'terms.ko.txt'), content);
  return runCommand(environment, ['publish-consent', directory]);
}

it('serves the published text', async () => {
  const { apiClient } = await createUser(environment);

  await publishKoreanTerms('첫 약관\n');

  expect((await apiClient.get('/consent')).body.terms.ko).toBe('첫 약관');
});

it('makes users consent again after a text changes', async () => {
  const { apiClient } = await createUser(environment);

  await publishKoreanTerms('개정 약관');

  expect((await apiClient.get('/me')).body.hasCurrentConsent).toBe(false);
});

it('keeps consent when the same texts are published again', async () => {
  await publishKoreanTerms('같은 약관');
  const { apiClient } = await createUser(environment);

  await publishKoreanTerms('같은 약관');

  expect((await apiClient.get('/me')).body.hasCurrentConsent).toBe(true);
});

it('rejects an empty file', async () => {
  const { stderr } = await publishKoreanTerms('\n');

  expect(stderr).toContain('terms.ko.txt is empty');
});

it('rejects a file that is not UTF-8', async () => {
  const { stderr } = await publishKoreanTerms(Buffer.from('b5bf', 'hex'));

  expect(stderr).toContain('in UTF-8');
});
