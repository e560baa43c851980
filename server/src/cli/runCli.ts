import { Command, CommanderError } from 'commander';
import { InvalidRowsError } from '../features/householdImport/parseSheets.ts';
import { registerComplexCommands } from './complexCommands.ts';
import type { CliContext } from './context.ts';
import { formatError } from './formatError.ts';
import { registerGatewayCommands } from './gatewayCommands.ts';
import { registerImportCommand } from './importCommand.ts';
import { registerManagerCommands } from './managerCommands.ts';
import { registerSetupCommands } from './setupCommands.ts';

function createProgram(context: CliContext): Command {
  const program = new Command('npm run cli --')
    .description(
      'Operator commands for Maru. They read DATABASE_URL and SERVER_SECRET from the environment or server/.env. See docs/operations.md.',
    )
    .exitOverride()
    .configureOutput({
      writeOut: text => context.printLine(text.trimEnd()),
      writeErr: text => context.printErrorLine(text.trimEnd()),
    });
  registerSetupCommands(program, context);
  registerComplexCommands(program, context);
  registerImportCommand(program, context);
  registerManagerCommands(program, context);
  registerGatewayCommands(program, context);
  return program;
}

/** Returns the exit code. */
export async function runCli(
  commandArguments: string[],
  context: CliContext,
): Promise<number> {
  try {
    await createProgram(context).parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its own errors.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof InvalidRowsError) {
      context.printErrorLine(error.rowErrors.join('\n'));
    }
    context.printErrorLine(formatError(error));
    return 1;
  }
}
