import { randomUUID } from 'node:crypto';
import { subtractDuration } from '../../clock.ts';
import type { GatewayOperation } from '../../gateway/protocol.ts';
import type { FeatureKey } from '../complexes/schemas.ts';
import { deviceCommandOperation } from '../devices/gatewaySchemas.ts';
import { elevatorCallOperation } from '../elevator/schemas.ts';
import { lenientHouseholdOperation } from '../gatewaySync/schemas.ts';
import { securityModeOperation } from '../security/schemas.ts';
import { visitorCarOperation } from '../visitorCars/schemas.ts';

/** A request that has no effect, even on a gateway that ignores signatures and deadlines. */
export interface Probe<Request = unknown> {
  operation: GatewayOperation<Request>;
  payload: NoInfer<Request>;
  description: string;
  expectedStatusCodes: number[];
  featureKey?: FeatureKey;
}

// No digits, so that a gateway that parses addresses as numbers cannot arrive at a real household.
const unknownAddress = { building: 'MARU-CHECK', unit: 'MARU-CHECK' };
const unknownFloor = 999;

function defineProbe<Request>(probe: Probe<Request>): Probe {
  return probe;
}

function buildCommandProbes(now: Date): Probe[] {
  const buildExpiredCommand = () => ({
    ...unknownAddress,
    commandId: randomUUID(),
    deadlineAt: subtractDuration(now, { hours: 1 }),
  });
  const expectation = {
    description: 'rejects an expired command for an unknown household',
    expectedStatusCodes: [404, 408],
  };
  return [
    defineProbe({
      ...expectation,
      operation: deviceCommandOperation,
      payload: {
        ...buildExpiredCommand(),
        externalId: 'maru-check-unknown-device',
        command: { power: false },
      },
    }),
    defineProbe({
      ...expectation,
      featureKey: 'security',
      operation: securityModeOperation,
      payload: { ...buildExpiredCommand(), mode: 'away' },
    }),
    defineProbe({
      ...expectation,
      featureKey: 'elevator',
      operation: elevatorCallOperation,
      payload: { ...buildExpiredCommand(), floor: unknownFloor },
    }),
  ];
}

export function buildProbes(features: FeatureKey[], now: Date): Probe[] {
  return [
    defineProbe({
      operation: lenientHouseholdOperation,
      payload: unknownAddress,
      description: 'rejects an unknown household',
      expectedStatusCodes: [404],
    }),
    ...buildCommandProbes(now),
    defineProbe({
      featureKey: 'visitorCar',
      operation: visitorCarOperation,
      payload: { reservationId: randomUUID(), reservation: null },
      description: 'accepts the cancellation of an unknown reservation',
      expectedStatusCodes: [200],
    }),
  ].filter(({ featureKey }) => !featureKey || features.includes(featureKey));
}
