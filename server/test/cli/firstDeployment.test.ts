import { randomBytes, randomUUID } from 'node:crypto';
import { readSheet } from 'read-excel-file/node';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient, getSuccessBody } from '../support/apiClient.ts';
import { createEmptyDatabase } from '../support/testDatabase.ts';
import {
  createProductionBuild,
  runNpmScript,
  startProductionServer,
} from './support/productionBuild.ts';
import { getOutputField } from './support/runCommand.ts';
import { startSmtpInbox } from './support/smtpInbox.ts';
import { writeTemporaryFile } from './support/temporaryFiles.ts';

async function signUpResident(serverUrl, inbox) {
  const anonymousClient = createApiClient(serverUrl);
  const email = `${randomUUID()}@maru.example`;
  const { version } = await getSuccessBody(anonymousClient.get('/consent'));
  await getSuccessBody(
    anonymousClient
      .post('/auth/verification-codes')
      .send({ email, purpose: 'signUp', locale: 'en' }),
  );
  const [, verificationCode] = /Your code is (\d{6})/.exec(inbox.messages[0]);
  const { token } = await getSuccessBody(
    anonymousClient.post('/auth/sign-up').send({
      email,
      verificationCode,
      password: randomUUID(),
      displayName: '서연',
      locale: 'en',
    }),
  );
  const apiClient = createApiClient(serverUrl, token);
  await getSuccessBody(apiClient.post('/consent').send({ version }));
  return apiClient;
}

it(
  'lets a new resident link a household after the steps in docs/operations.md',
  { timeout: 240_000 },
  async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);
    const inbox = await startSmtpInbox();
    const importFilePath = await writeTemporaryFile(
      'roster.csv',
      '동,호,층\n101동,1203호,12층\n',
    );
    const directory = await createProductionBuild({
      DATABASE_URL: database.url,
      SERVER_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Maru <no-reply@maru.example>',
      TRUSTED_PROXY_COUNT: '0',
    });

    await runNpmScript(directory, 'db:migrate');
    await runNpmScript(directory, 'cli', ['publish-consent', 'consent']);
    const serverUrl = await startProductionServer(directory);
    const complexOutput = await runNpmScript(directory, 'cli', [
      'create-complex',
      '--name=한빛마을 1단지',
      '--completed-on=2023-05-01',
    ]);
    const importOutput = await runNpmScript(directory, 'cli', [
      'import-households',
      `--complex=${getOutputField(complexOutput, 'Id')}`,
      importFilePath,
    ]);
    const [, [building, unit, , registrationCode]] = await readSheet(
      getOutputField(importOutput, 'Code file'),
    );
    const apiClient = await signUpResident(serverUrl, inbox);
    const [complex] = await getSuccessBody(
      apiClient.get('/complexes').query({ search: '한빛' }),
    );
    const response = await apiClient
      .post('/households/link')
      .send({ complexId: complex.id, building, unit, registrationCode });

    expect(response.body).toMatchObject({
      complex: { name: '한빛마을 1단지' },
      membership: {
        role: 'head',
        status: 'active',
        building: '101',
        unit: '1203',
      },
    });
  },
);
