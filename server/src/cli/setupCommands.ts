import type { Command } from 'commander';
import { migrateDatabase } from '../db/migrate.ts';
import { publishConsentFiles } from '../features/consentPublication/publishConsentFiles.ts';
import { runWithDependencies, type CliContext } from './context.ts';

export function registerSetupCommands(
  program: Command,
  context: CliContext,
): void {
  program
    .command('migrate')
    .description('apply pending database migrations')
    .action(async () => {
      await runWithDependencies(context, ({ db }) => migrateDatabase(db));
      context.printLine('The database is up to date.');
    });

  program
    .command('publish-consent')
    .summary('publish the terms and the privacy text')
    .description(
      'Publish a new version of the terms and the privacy text. Every user of every complex must then consent again. Unchanged texts publish nothing.',
    )
    .argument(
      '<directory>',
      'contains terms.ko.txt, terms.en.txt, privacy.ko.txt and privacy.en.txt, in UTF-8',
    )
    .action(async (directory: string) => {
      const { version, isNewVersion } = await runWithDependencies(
        context,
        dependencies => publishConsentFiles(dependencies, directory),
      );
      context.printLine(
        isNewVersion
          ? `Published consent version ${version}.`
          : `Consent version ${version} already has these texts.`,
      );
    });
}
