import { expect, it, onTestFinished } from 'vitest';
import { parseOperatorConfig } from '../../src/config.ts';
import { createEmptyDatabase } from '../support/testDatabase.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { runCommand } from './support/runCommand.ts';
import { createTemporaryDirectory } from './support/temporaryFiles.ts';

const environment = useTestEnvironment();

function runWithDatabaseUrl(databaseUrl, commandArguments) {
  return runCommand(environment, commandArguments, {
    loadConfig: () =>
      parseOperatorConfig({
        DATABASE_URL: databaseUrl,
        SERVER_SECRET: environment.serverSecret,
      }),
  });
}

it('prints help without settings', async () => {
  const { exitCode, stdout } = await runWithDatabaseUrl(undefined, [
    'import-households',
    '--help',
  ]);

  expect(exitCode).toBe(0);
  expect(stdout).toContain('--encoding <label>');
});

it('names a missing setting in one line', async () => {
  const { stderr } = await runWithDatabaseUrl(undefined, ['list-complexes']);

  expect(stderr).toMatch(/^error: Invalid configuration: .*DATABASE_URL$/);
});

it('names the migration command, and no query parameters, on an empty database', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);

  const { stderr } = await runWithDatabaseUrl(database.url, [
    'create-complex',
    '--name=한빛마을',
    '--completed-on=2023-05-01',
  ]);

  expect(stderr).toBe(
    'error: The database is not migrated; run "npm run db:migrate" (relation "complexes" does not exist)',
  );
});

it('names DATABASE_URL when PostgreSQL is unreachable', async () => {
  const emptySocketDirectory = await createTemporaryDirectory();

  const { stderr } = await runWithDatabaseUrl(
    `postgres:///maru?host=${emptySocketDirectory}`,
    ['list-complexes'],
  );

  expect(stderr).toMatch(
    /^error: Cannot connect to PostgreSQL at DATABASE_URL .*$/,
  );
});

it('exits with 1 for an unknown complex', async () => {
  const result = await runCommand(environment, [
    'check-gateway',
    '--complex=00000000-0000-7000-8000-000000000000',
  ]);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: Complex 00000000-0000-7000-8000-000000000000 was not found',
  });
});
