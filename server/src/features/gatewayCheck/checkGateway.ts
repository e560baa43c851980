import { randomBytes } from 'node:crypto';
import { addDuration } from '../../clock.ts';
import type { OperatorDependencies } from '../../dependencies.ts';
import type {
  GatewayClient,
  GatewayEndpoint,
} from '../../gateway/GatewayClient.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import { getComplex } from '../complexes/complexes.ts';
import { getGatewayEndpoint } from '../complexes/gatewayEndpoint.ts';
import {
  lenientStatusOperation,
  statusOperation,
} from '../gatewaySync/schemas.ts';
import {
  checkStatusCode,
  runValidation,
  type CheckResult,
} from './checkResults.ts';
import { checkSnapshot, type HouseholdFilter } from './checkSnapshot.ts';
import { buildProbes, type Probe } from './probes.ts';

function generateWrongSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

async function* checkSignatureRules(
  gatewayClient: GatewayClient,
  { url, secrets }: GatewayEndpoint,
): AsyncGenerator<CheckResult> {
  // Signatures use real time, not the domain clock.
  const requestStatus = (signingSecrets: string[], offsetMinutes = 0) =>
    gatewayClient.sendRequest(
      { url, secrets: signingSecrets },
      lenientStatusOperation,
      {},
      addDuration(new Date(), { minutes: offsetMinutes }),
    );

  yield checkStatusCode(
    'status: rejects a wrong signature',
    await requestStatus([generateWrongSecret()]),
    [401],
  );
  yield checkStatusCode(
    'status: rejects an empty signature',
    await requestStatus([]),
    [401],
  );
  yield checkStatusCode(
    'status: rejects a stale timestamp',
    await requestStatus(secrets, -10),
    [401],
  );
  yield checkStatusCode(
    'status: rejects a future timestamp',
    await requestStatus(secrets, 10),
    [401],
  );
  yield checkStatusCode(
    'status: accepts one valid signature among several',
    await requestStatus([generateWrongSecret(), ...secrets]),
    [200],
  );
  if (secrets.length > 1) {
    yield checkStatusCode(
      'status: accepts the new secret of the rotation in progress',
      await requestStatus(secrets.slice(0, 1)),
      [200],
    );
  }
}

async function* checkOperation(
  gatewayClient: GatewayClient,
  endpoint: GatewayEndpoint,
  { operation, payload, description, expectedStatusCodes }: Probe,
): AsyncGenerator<CheckResult> {
  const sendProbe = (secrets: string[]) =>
    gatewayClient.sendRequest({ ...endpoint, secrets }, operation, payload);

  yield checkStatusCode(
    `${operation.name}: rejects a wrong signature`,
    await sendProbe([generateWrongSecret()]),
    [401],
  );
  yield checkStatusCode(
    `${operation.name}: ${description}`,
    await sendProbe(endpoint.secrets),
    expectedStatusCodes,
  );
}

/** Uses the configured features even while IoT is off, so that a gateway can be checked before residents see it. */
export async function* checkGateway(
  dependencies: OperatorDependencies,
  householdFilter: HouseholdFilter,
): AsyncGenerator<CheckResult> {
  const { db, clock, gatewayClient } = dependencies;
  const complex = await getComplex(db, householdFilter.complexId);
  const endpoint = getGatewayEndpoint(dependencies, complex);

  const outcome = await gatewayClient.sendRequest(
    endpoint,
    lenientStatusOperation,
    {},
  );
  yield checkStatusCode('status: accepts a signed request', outcome, [200]);
  if (outcome.result !== 'ok') {
    return;
  }
  yield runValidation('status: weather is valid or absent', () =>
    parseInput(statusOperation.responseSchema, outcome.response),
  );
  yield* checkSignatureRules(gatewayClient, endpoint);
  yield* await checkSnapshot(dependencies, endpoint, householdFilter);
  for (const probe of buildProbes(complex.features, clock.now())) {
    yield* checkOperation(gatewayClient, endpoint, probe);
  }
}
