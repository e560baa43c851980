import type { Command } from 'commander';
import { overlapHoursSchema } from '../features/complexAdministration/schemas.ts';
import { rotateGatewaySecret } from '../features/complexes/gatewayEndpoint.ts';
import { checkGateway } from '../features/gatewayCheck/checkGateway.ts';
import type { CheckResult } from '../features/gatewayCheck/checkResults.ts';
import { buildingSchema, unitSchema } from '../features/households/address.ts';
import { runWithDependencies, type CliContext } from './context.ts';
import { formatSingleLine } from './formatError.ts';
import { createComplexOption, createOption } from './options.ts';

interface CheckOptions {
  complex: string;
  building?: string;
  unit?: string;
}

interface RotateOptions {
  complex: string;
  overlapHours: number;
}

async function printCheckResults(
  { printLine }: CliContext,
  results: AsyncIterable<CheckResult>,
): Promise<void> {
  let checkCount = 0;
  let failureCount = 0;
  for await (const { name, failureReason } of results) {
    checkCount += 1;
    if (failureReason === undefined) {
      printLine(`PASS ${name}`);
    } else {
      failureCount += 1;
      printLine(formatSingleLine(`FAIL ${name} (${failureReason})`));
    }
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of ${checkCount} checks failed`);
  }
  printLine(`All ${checkCount} checks passed.`);
}

export function registerGatewayCommands(
  program: Command,
  context: CliContext,
): void {
  program
    .command('check-gateway')
    .summary("test a complex's gateway against the protocol")
    .description(
      'Test a gateway against the protocol in docs/gateway.md. It reads one household, and sends commands only to an address that does not exist, so it changes no device.',
    )
    .addOption(createComplexOption())
    .addOption(
      createOption(
        '--building <building>',
        'building of the household to read (default: the first)',
        buildingSchema,
      ),
    )
    .addOption(
      createOption(
        '--unit <unit>',
        'unit of the household to read (default: the first)',
        unitSchema,
      ),
    )
    .action(({ complex: complexId, ...address }: CheckOptions) =>
      runWithDependencies(context, dependencies =>
        printCheckResults(
          context,
          checkGateway(dependencies, { complexId, ...address }),
        ),
      ),
    );

  program
    .command('rotate-gateway-secret')
    .description('replace the gateway secret, and print the new one')
    .addOption(createComplexOption())
    .addOption(
      createOption(
        '--overlap-hours <hours>',
        'how long the previous secret stays valid; 0 revokes it immediately',
        overlapHoursSchema,
      ).default(24),
    )
    .action(async ({ complex: complexId, overlapHours }: RotateOptions) => {
      const gatewaySecret = await runWithDependencies(context, dependencies =>
        rotateGatewaySecret(dependencies, complexId, overlapHours),
      );
      context.printLine(`Gateway secret: ${gatewaySecret}`);
      context.printLine(
        overlapHours === 0
          ? 'The previous secret is revoked.'
          : `The previous secret stays valid for ${overlapHours} h.`,
      );
    });
}
