import type { CliContext } from '../../../src/cli/context.ts';
import { runCli } from '../../../src/cli/runCli.ts';
import type { TestEnvironment } from '../../support/TestEnvironment.ts';

/** Runs an operator command in this process, on the environment's database and clock. */
export async function runCommand(
  environment: TestEnvironment,
  commandArguments: string[],
  overrides: Partial<CliContext> = {},
) {
  const outputLines: string[] = [];
  const errorLines: string[] = [];
  const exitCode = await runCli(commandArguments, {
    clock: environment.clock,
    loadConfig: () => environment.server.dependencies.config,
    printLine: line => outputLines.push(line),
    printErrorLine: line => errorLines.push(line),
    ...overrides,
  });
  await environment.waitForJobs();
  return {
    exitCode,
    stdout: outputLines.join('\n'),
    stderr: errorLines.join('\n'),
  };
}

export function runComplexCommand(
  environment: TestEnvironment,
  commandName: string,
  complex: { id: string },
  commandArguments: string[] = [],
) {
  return runCommand(environment, [
    commandName,
    '--complex',
    complex.id,
    ...commandArguments,
  ]);
}

/** Returns the value of the first `label: value` line. */
export function getOutputField(stdout: string, label: string): string {
  const value = new RegExp(`^${label}: (.*)$`, 'm').exec(stdout)?.[1];
  if (value === undefined) {
    throw new Error(`Output has no ${label} line:\n${stdout}`);
  }
  return value;
}
