import { eq, sql } from 'drizzle-orm';
import { automationRuns } from '../../src/features/automations/tables.ts';
import {
  controlLogs,
  type ControlLogRow,
} from '../../src/features/controlLogs/tables.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  insertAutomatedHouseholds,
  scheduleAutomations,
} from '../support/bulkFactories.ts';
import {
  createComplex,
  type FactoryContext,
  type TestComplex,
  type TestResident,
} from '../support/factories.ts';
import type { FakeGateway } from '../support/FakeGateway.ts';
import {
  serverApplicationName,
  type ServerProcess,
} from '../support/ServerProcess.ts';
import { waitUntil } from '../support/waitUntil.ts';

const isServerBackend = sql`datname = current_database() and application_name = ${serverApplicationName}`;

/** Returns the resident with an API client for `server`. */
export function switchServer(
  resident: TestResident,
  server: ServerProcess,
): TestResident {
  return {
    ...resident,
    apiClient: createApiClient(server.url, resident.token),
  };
}

/** Creates a complex in which `runCount` automations are due now. */
export async function startAutomationBurst(
  context: FactoryContext,
  runCount: number,
  gatewayOptions: Partial<Pick<FakeGateway, 'delayMs' | 'failureMode'>> = {},
): Promise<TestComplex> {
  const complex = await createComplex(context);
  const batch = await insertAutomatedHouseholds(context, complex, runCount);
  Object.assign(complex.gateway, gatewayOptions);
  await scheduleAutomations(context, batch);
  return complex;
}

export function waitForGatewayCommands(
  gateway: FakeGateway,
  commandCount: number,
): Promise<void> {
  return waitUntil(
    `the gateway has received ${commandCount} commands`,
    () => gateway.getRequests('device-command').length >= commandCount,
  );
}

/** Sends SIGKILL after the gateway receives its next command and before it responds. */
export async function killDuringCommand(
  server: ServerProcess,
  gateway: FakeGateway,
): Promise<void> {
  await new Promise(resolve => {
    gateway.onRequest = request => {
      if (request.operation === 'device-command') {
        gateway.onRequest = undefined;
        resolve(server.stop('SIGKILL'));
      }
    };
  });
}

/** Ends each server connection with the error that a PostgreSQL shutdown sends. */
export async function terminateServerBackends({
  db,
}: FactoryContext): Promise<void> {
  await db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where ${isServerBackend}`,
  );
}

/** Moves command and heartbeat times past their timeouts, instead of waiting for them. */
export async function simulateDowntime({ db }: FactoryContext): Promise<void> {
  // PostgreSQL still executes the statements that it received before a connection closed.
  await waitUntil(
    'the server has no PostgreSQL backend',
    async () => (await db.$count(sql`pg_stat_activity`, isServerBackend)) === 0,
  );
  const downtime = sql`interval '1 minute'`;
  await db
    .update(controlLogs)
    .set({ at: sql`${controlLogs.at} - ${downtime}` });
  await db
    .update(automationRuns)
    .set({ heartbeatAt: sql`${automationRuns.heartbeatAt} - ${downtime}` });
}

/** Returns the idempotency key of each control log row that has `result`. */
export async function selectCommandKeys(
  { db }: FactoryContext,
  result: ControlLogRow['result'],
): Promise<(string | null)[]> {
  const rows = await db
    .select()
    .from(controlLogs)
    .where(eq(controlLogs.result, result));
  return rows.map(row => row.idempotencyKey);
}
