import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.ts';
import {
  insertAutomatedHouseholds,
  insertHouseholds,
  scheduleAutomations,
} from '../support/bulkFactories.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import { createComplex, createResident } from '../support/factories.ts';
import { waitForFinalRuns } from '../support/runProgress.ts';
import { waitUntil } from '../support/waitUntil.ts';
import {
  selectCommandKeys,
  startAutomationBurst,
  waitForGatewayCommands,
} from './recoverySteps.ts';
import { useProcessEnvironment } from './useProcessEnvironment.ts';

const environment = useProcessEnvironment();

async function startHangingBurst(runCount) {
  const { gateway } = await startAutomationBurst(environment, runCount, {
    failureMode: 'hang',
  });
  await waitForGatewayCommands(gateway, 20);
}

describe('a gateway that hangs with 1,000 runs due', () => {
  it("confirms another complex's command before the first run times out", async () => {
    await environment.startServer();
    const resident = await createResident(environment);
    await startHangingBurst(1_000);

    const response = await sendCommand(resident, 'livingLight', {
      power: true,
    });

    expect(response.body.result).toBe('ok');
    expect(await selectCommandKeys(environment, 'timeout')).toHaveLength(0);
  });

  it("completes another complex's automations before the first run times out", async () => {
    await environment.startServer();
    const otherComplex = await createComplex(environment);
    const batch = await insertAutomatedHouseholds(
      environment,
      otherComplex,
      10,
    );
    await startHangingBurst(1_000);

    await scheduleAutomations(environment, batch);
    await waitForFinalRuns(environment, otherComplex, 10);

    expect(await selectCommandKeys(environment, 'ok')).toHaveLength(10);
    expect(await selectCommandKeys(environment, 'timeout')).toHaveLength(0);
  });
});

async function enqueueSyncs(complex, householdCount) {
  for (const householdId of await insertHouseholds(
    environment,
    complex,
    householdCount,
  )) {
    await enqueueJob(environment.db, 'syncHousehold', {
      complexId: complex.id,
      householdId,
    });
  }
}

async function startHangingSyncs() {
  await environment.startServer();
  const complex = await createComplex(environment);
  complex.gateway.failureMode = 'hang';
  await enqueueSyncs(complex, 12);
  await waitUntil(
    '4 syncs are waiting for the gateway',
    () => complex.gateway.requests.length >= 4,
  );
  return complex;
}

describe('a gateway that hangs with more household syncs than worker slots', () => {
  it("syncs another complex's household before the first sync times out", async () => {
    const hungComplex = await startHangingSyncs();
    const otherComplex = await createComplex(environment);

    await enqueueSyncs(otherComplex, 1);
    await waitUntil(
      'the other gateway has received a sync',
      () => otherComplex.gateway.getRequests('household').length === 1,
    );

    expect(hungComplex.gateway.getRequests('household')).toHaveLength(4);
  });

  it("completes another complex's automations before the first sync times out", async () => {
    const hungComplex = await startHangingSyncs();

    const otherComplex = await startAutomationBurst(environment, 10);
    await waitForFinalRuns(environment, otherComplex, 10);

    expect(await selectCommandKeys(environment, 'ok')).toHaveLength(10);
    expect(hungComplex.gateway.getRequests('household')).toHaveLength(4);
  });
});
