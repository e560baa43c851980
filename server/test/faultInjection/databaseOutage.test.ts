import { describe, expect, it } from 'vitest';
import { addDuration } from '../../src/clock.ts';
import {
  insertAutomatedHouseholds,
  scheduleAutomations,
} from '../support/bulkFactories.ts';
import { fetchDashboard } from '../support/deviceRequests.ts';
import { createComplex, createResident } from '../support/factories.ts';
import { countRunsByStatus, waitForFinalRuns } from '../support/runProgress.ts';
import {
  findLostCommandKeys,
  injectOutage,
  startCommandLoad,
} from './CommandLoad.ts';
import {
  startAutomationBurst,
  terminateServerBackends,
  waitForGatewayCommands,
} from './recoverySteps.ts';
import { createSocket, deliverDeviceStates } from './socketSteps.ts';
import { useInjectedFault } from './useProcessEnvironment.ts';

describe('six database outages during commands and automation jobs', () => {
  let resident;
  let load;
  const environment = useInjectedFault(async () => {
    const { proxy } = await environment.startProxiedServer();
    resident = await createResident(environment);
    load = await startCommandLoad(environment, resident);
    for (let outageIndex = 0; outageIndex < 6; outageIndex++) {
      const complex = await startAutomationBurst(environment, 5, {
        delayMs: 30,
      });
      await waitForGatewayCommands(complex.gateway, 1);
      await injectOutage(proxy, load);
    }
    await load.stop();
  });

  it('responds to every request with 200 or 503', () => {
    expect(new Set(load.statuses)).toEqual(new Set([200, 503]));
  });

  it('keeps every acknowledged command', async () => {
    expect(await findLostCommandKeys(environment, load)).toEqual([]);
  });

  it('delivers socket events afterwards', async () => {
    const socket = createSocket(environment, resident, environment.servers[0]);

    await deliverDeviceStates(resident, socket);

    expect(await socket.waitForEvent('device:state')).toMatchObject({
      deviceId: resident.deviceIds.livingLight,
    });
  });

  it('syncs the devices of a household that is linked afterwards', async () => {
    const newResident = await createResident(environment);

    expect((await fetchDashboard(newResident)).devices).toHaveLength(6);
  });

  it('runs an automation on the next cron tick', async () => {
    const complex = await createComplex(environment);
    const nextMinute = addDuration(environment.clock.now(), { minutes: 1 });

    await scheduleAutomations(
      environment,
      await insertAutomatedHouseholds(environment, complex, 1, nextMinute),
    );
    await waitForFinalRuns(environment, complex, 1);

    expect(await countRunsByStatus(environment, complex)).toEqual({
      completed: 1,
    });
  });
});

describe('six terminations of every PostgreSQL backend during commands', () => {
  let load;
  const environment = useInjectedFault(async () => {
    await environment.startServer();
    load = await startCommandLoad(
      environment,
      await createResident(environment),
    );
    for (let outageIndex = 0; outageIndex < 6; outageIndex++) {
      await terminateServerBackends(environment);
      await load.waitForResponses(200);
    }
    await load.stop();
  });

  it('responds with no status other than 200 and 503', () => {
    expect(
      load.statuses.filter(status => ![200, 503].includes(status)),
    ).toEqual([]);
  });

  it('keeps every acknowledged command', async () => {
    expect(await findLostCommandKeys(environment, load)).toEqual([]);
  });
});
