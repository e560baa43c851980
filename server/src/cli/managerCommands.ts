import type { Command, Option } from 'commander';
import {
  addManager,
  removeManager,
} from '../features/complexAdministration/managers.ts';
import { emailSchema } from '../features/users/schemas.ts';
import { runWithDependencies, type CliContext } from './context.ts';
import { createComplexOption, createOption } from './options.ts';

interface ManagerOptions {
  complex: string;
  email: string;
}

function createEmailOption(): Option {
  return createOption(
    '--email <address>',
    'email address with which the person signed up in the app',
    emailSchema,
  ).makeOptionMandatory();
}

export function registerManagerCommands(
  program: Command,
  context: CliContext,
): void {
  program
    .command('add-manager')
    .description('give an existing account the manager role')
    .addOption(createComplexOption())
    .addOption(createEmailOption())
    .action(async ({ complex: complexId, email }: ManagerOptions) => {
      await runWithDependencies(context, dependencies =>
        addManager(dependencies, { complexId, email }),
      );
      context.printLine(`${email} is a manager of complex ${complexId}.`);
    });

  program
    .command('remove-manager')
    .description('remove the manager role from an account')
    .addOption(createComplexOption())
    .addOption(createEmailOption())
    .action(async ({ complex: complexId, email }: ManagerOptions) => {
      await runWithDependencies(context, dependencies =>
        removeManager(dependencies, { complexId, email }),
      );
      context.printLine(`${email} is no longer a manager.`);
    });
}
