import type { Command } from 'commander';
import {
  createComplex,
  updateComplex,
} from '../features/complexAdministration/complexChanges.ts';
import { listComplexes } from '../features/complexAdministration/complexQueries.ts';
import {
  complexAddressSchema,
  complexNameSchema,
  featureListSchema,
  gatewayUrlSchema,
  timeZoneSchema,
  type ComplexSettings,
} from '../features/complexAdministration/schemas.ts';
import { isHomeControlAvailable } from '../features/complexes/availability.ts';
import { featureKeySchema } from '../features/complexes/schemas.ts';
import type { Complex } from '../features/complexes/tables.ts';
import { calendarDateSchema } from '../schemas/common.ts';
import { runWithDependencies, type CliContext } from './context.ts';
import { createComplexOption, createOption } from './options.ts';

type CreateOptions = Omit<ComplexSettings, 'iotEnabled' | 'gatewayUrl'> & {
  iot: boolean;
  gatewayUrl?: string;
};
type UpdateOptions = Partial<CreateOptions> & { complex: string };

function createSettingOptions() {
  return {
    name: createOption(
      '--name <name>',
      'name that residents search for',
      complexNameSchema,
    ),
    address: createOption(
      '--address <address>',
      'street address, shown in search results',
      complexAddressSchema,
    ),
    completedOn: createOption(
      '--completed-on <YYYY-MM-DD>',
      'completion date; home control needs August 2021 or later',
      calendarDateSchema,
    ),
    timeZone: createOption(
      '--time-zone <zone>',
      'IANA time zone',
      timeZoneSchema,
    ),
    features: createOption(
      '--features <keys>',
      `all, none, or the complete comma-separated list from: ${featureKeySchema.options.join(', ')}`,
      featureListSchema,
    ),
    gatewayUrl: createOption(
      '--gateway-url <url>',
      'base URL of the gateway; https unless the host is loopback',
      gatewayUrlSchema,
    ),
  };
}

function describeHomeControl(complex: Complex): string {
  if (isHomeControlAvailable(complex)) {
    return 'available';
  }
  const reason = complex.iotEnabled
    ? 'completed before August 2021'
    : 'IoT is off';
  return `unavailable (${reason}), so residents see none of the features`;
}

function formatComplex(complex: Complex): string {
  return [
    `Id: ${complex.id}`,
    `Name: ${complex.name}`,
    `Address: ${complex.address || 'none'}`,
    `Completed on: ${complex.completedOn}`,
    `Time zone: ${complex.timeZone}`,
    `Features: ${complex.features.join(',') || 'none'}`,
    `Home control: ${describeHomeControl(complex)}`,
    `Gateway URL: ${complex.gatewayUrl ?? 'none'}`,
  ].join('\n');
}

function registerCreateCommand(program: Command, context: CliContext): void {
  const options = createSettingOptions();
  program
    .command('create-complex')
    .description('create a complex, and print its id and gateway secret')
    .addOption(options.name.makeOptionMandatory())
    .addOption(options.address.default('', 'none'))
    .addOption(options.completedOn.makeOptionMandatory())
    .addOption(options.timeZone.default('Asia/Seoul'))
    .option('--iot', 'turn home IoT on; needs --gateway-url', false)
    .addOption(options.gatewayUrl)
    .addOption(options.features.default([], 'none'))
    .action(async ({ iot, gatewayUrl, ...settings }: CreateOptions) => {
      const { complex, gatewaySecret } = await runWithDependencies(
        context,
        dependencies =>
          createComplex(dependencies, {
            ...settings,
            iotEnabled: iot,
            gatewayUrl: gatewayUrl ?? null,
          }),
      );
      context.printLine(formatComplex(complex));
      context.printLine(`Gateway secret: ${gatewaySecret}`);
    });
}

function registerUpdateCommand(program: Command, context: CliContext): void {
  const command = program
    .command('update-complex')
    .summary('change the settings of a complex')
    .description(
      'Change the given settings and keep the others. Residents get a notice when a service is added or ended.',
    )
    .addOption(createComplexOption());
  Object.values(createSettingOptions()).forEach(option =>
    command.addOption(option),
  );
  command
    .option('--iot', 'turn home IoT on; needs a gateway URL')
    .option('--no-iot', 'turn home IoT off')
    .action(async ({ complex: complexId, iot, ...changes }: UpdateOptions) => {
      const result = await runWithDependencies(context, dependencies =>
        updateComplex(dependencies, complexId, { ...changes, iotEnabled: iot }),
      );
      context.printLine(formatComplex(result.complex));
      if (result.isNoticePublished) {
        context.printLine('Published a notice about the changed services.');
      }
      if (result.hasNewGateway) {
        context.printLine('Queued a device sync of the occupied households.');
      }
      if (result.hasNewTimeZone) {
        context.printLine(
          `Automations, bookings and visitor car reservations keep their local times, now in ${result.complex.timeZone}.`,
        );
      }
    });
}

function registerListCommand(program: Command, context: CliContext): void {
  program
    .command('list-complexes')
    .description('list every complex with its settings and managers')
    .action(async () => {
      const overviews = await runWithDependencies(context, listComplexes);
      const paragraphs = overviews.map(
        ({ complex, householdCount, managerEmails }) =>
          [
            formatComplex(complex),
            `Households: ${householdCount}`,
            `Managers: ${managerEmails.join(', ') || 'none'}`,
          ].join('\n'),
      );
      context.printLine(
        paragraphs.join('\n\n') || 'No complex exists; run create-complex.',
      );
    });
}

export function registerComplexCommands(
  program: Command,
  context: CliContext,
): void {
  registerCreateCommand(program, context);
  registerUpdateCommand(program, context);
  registerListCommand(program, context);
}
