import { and, eq } from 'drizzle-orm';
import type { OperatorDependencies } from '../../dependencies.ts';
import { ValidationError } from '../../errors.ts';
import type { GatewayEndpoint } from '../../gateway/GatewayClient.ts';
import { assertNotFutureObservation } from '../../gateway/protocol.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import { gatewayDeviceSchema } from '../devices/gatewaySchemas.ts';
import { parseReportedState } from '../drivers/capabilityValues.ts';
import { resolveCapabilities } from '../drivers/resolveCapabilities.ts';
import { lenientHouseholdOperation } from '../gatewaySync/schemas.ts';
import { households } from '../households/tables.ts';
import { runValidation, type CheckResult } from './checkResults.ts';

export interface HouseholdFilter {
  complexId: string;
  building?: string;
  unit?: string;
}

const deviceIdSchema = gatewayDeviceSchema.pick({ externalId: true });

function checkDevices(inputs: unknown[]): CheckResult[] {
  const externalIds = inputs.map(
    input => deviceIdSchema.safeParse(input).data?.externalId,
  );
  return inputs.map((input, index) => {
    const label = externalIds[index] ?? `at index ${index}`;
    return runValidation(`household: device ${label} is valid`, () => {
      const device = parseInput(gatewayDeviceSchema, input);
      parseReportedState(resolveCapabilities(device), device.state);
      if (externalIds.indexOf(device.externalId) !== index) {
        throw new ValidationError(
          'invalid_value',
          `externalId ${device.externalId} is not unique in the household`,
        );
      }
    });
  });
}

/** Validates the snapshot of the first household that matches the filter, as a sync does. */
export async function checkSnapshot(
  { db, clock, gatewayClient }: OperatorDependencies,
  endpoint: GatewayEndpoint,
  { complexId, building, unit }: HouseholdFilter,
): Promise<CheckResult[]> {
  const [address] = await db
    .select({ building: households.building, unit: households.unit })
    .from(households)
    .where(
      and(
        eq(households.complexId, complexId),
        building ? eq(households.building, building) : undefined,
        unit ? eq(households.unit, unit) : undefined,
      ),
    )
    .orderBy(households.sortKey)
    .limit(1);
  if (!address) {
    return [
      {
        name: 'household: returns a snapshot',
        failureReason:
          'No household to request; run import-households, or correct --building and --unit',
      },
    ];
  }

  const name = `household: returns a snapshot of ${address.building}/${address.unit}`;
  const outcome = await gatewayClient.sendRequest(
    endpoint,
    lenientHouseholdOperation,
    address,
  );
  if (outcome.result !== 'ok') {
    return [{ name, failureReason: outcome.reason }];
  }
  const { observedAt, devices } = outcome.response;
  return [
    { name },
    runValidation('household: observedAt is not in the future', () =>
      assertNotFutureObservation(observedAt, clock.now()),
    ),
    ...checkDevices(devices),
  ];
}
