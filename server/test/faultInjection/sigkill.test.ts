import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { controlLogs } from '../../src/features/controlLogs/tables.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import {
  countDuplicates,
  countRepeatedCommands,
  countRunsByStatus,
  waitForFinalRuns,
} from '../support/runProgress.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { findLostCommandKeys, startCommandLoad } from './CommandLoad.ts';
import {
  killDuringCommand,
  selectCommandKeys,
  simulateDowntime,
  startAutomationBurst,
  switchServer,
  waitForGatewayCommands,
} from './recoverySteps.ts';
import {
  useInjectedFault,
  useProcessEnvironment,
} from './useProcessEnvironment.ts';

async function restartAfterDowntime(environment) {
  await simulateDowntime(environment);
  const server = await environment.startServer();
  await waitUntil(
    'no control log row is pending',
    async () => (await selectCommandKeys(environment, 'pending')).length === 0,
  );
  return server;
}

describe('SIGKILL during commands', () => {
  let load;
  let gateway;
  const environment = useInjectedFault(async () => {
    const server = await environment.startServer();
    const resident = await createResident(environment);
    gateway = resident.gateway;
    load = await startCommandLoad(environment, resident);
    await killDuringCommand(server, gateway);
    await load.stop();
    await restartAfterDowntime(environment);
  });

  it('keeps every acknowledged command', async () => {
    expect(await findLostCommandKeys(environment, load)).toEqual([]);
  });

  it('gives every command that reached the gateway a final log row', async () => {
    const rows = await environment.db.select().from(controlLogs);
    const results = gateway
      .getRequests('device-command')
      .map(({ commandId }) => rows.find(row => row.id === commandId)?.result);
    expect(new Set(results)).toEqual(new Set(['ok', 'timeout']));
  });

  it('sends no command twice', () => {
    const commandIds = gateway
      .getRequests('device-command')
      .map(({ commandId }) => commandId);
    expect(countDuplicates(commandIds)).toBe(0);
  });
});

describe('a retry after SIGKILL', () => {
  const environment = useProcessEnvironment();

  it('does not repeat the interrupted command', async () => {
    const server = await environment.startServer();
    const resident = await createResident(environment);
    const idempotencyKey = randomUUID();
    const sendAttempt = sender =>
      sendCommand(sender, 'livingLight', { power: true }).set(
        'Idempotency-Key',
        idempotencyKey,
      );
    await Promise.allSettled([
      killDuringCommand(server, resident.gateway),
      sendAttempt(resident),
    ]);

    const response = await sendAttempt(
      switchServer(resident, await restartAfterDowntime(environment)),
    );

    expect(response.body.result).toBe('timeout');
    expect(resident.gateway.getRequests('device-command')).toHaveLength(1);
  });
});

describe('SIGKILL during a burst of 300 automations', () => {
  let complex;
  let startedRunCount;
  const environment = useInjectedFault(async () => {
    const server = await environment.startServer();
    complex = await startAutomationBurst(environment, 300, { delayMs: 100 });
    await waitForGatewayCommands(complex.gateway, 60);
    await killDuringCommand(server, complex.gateway);
    await simulateDowntime(environment);
    startedRunCount = (await countRunsByStatus(environment, complex)).running;
    await restartAfterDowntime(environment);
    await waitForFinalRuns(environment, complex, 300);
  });

  it('completes the queued runs and records the started ones as interrupted', async () => {
    expect(await countRunsByStatus(environment, complex)).toEqual({
      completed: 300 - startedRunCount,
      interrupted: startedRunCount,
    });
  });

  it('sends no action twice', () => {
    expect(countRepeatedCommands(complex)).toBe(0);
  });
});
