import { describe, expect, it } from 'vitest';
import {
  fetchControlLogs,
  fetchDashboard,
  fetchDevice,
  sendCommand,
} from '../support/deviceRequests.ts';
import {
  createComplex,
  createHousehold,
  createResident,
  createUser,
} from '../support/factories.ts';
import { linkHousehold } from '../support/householdRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function pollWithFailureMode(gateway, failureMode) {
  gateway.failureMode = failureMode;
  await environment.runCronJob('runScheduler');
}

async function simulateOutage({ gateway }) {
  await pollWithFailureMode(gateway, 'connectionReset');
  await pollWithFailureMode(gateway, 'none');
}

describe('the sync of a linked household', () => {
  it('stores the devices that the gateway lists', async () => {
    const { devices } = await fetchDashboard(await createResident(environment));

    expect(devices.map(({ name }) => name)).toEqual([
      '거실 조명',
      '난방',
      '환기',
      '에어컨',
      '가스 밸브',
      '안방 조명',
    ]);
  });

  it('is retried after a failure', async () => {
    const household = await createHousehold(environment);
    const user = await createUser(environment);
    household.complex.gateway.failureMode = 'serverError';
    await linkHousehold(user, household);
    await environment.waitForJobs();
    expect((await fetchDashboard(user)).deviceSyncPending).toBe(true);

    await pollWithFailureMode(household.complex.gateway, 'none');

    expect((await fetchDashboard(user)).devices).toHaveLength(6);
  });

  it.each([{ driver: 'sauna' }, { state: { power: 'on' } }, { name: '' }])(
    'skips only the device with %j',
    async invalidFields => {
      const household = await createHousehold(environment);
      Object.assign(
        household.complex.gateway.getDevice(household, 'heating'),
        invalidFields,
      );

      const resident = await createResident(environment, { household });

      expect((await fetchDashboard(resident)).devices).toHaveLength(5);
    },
  );
});

describe('an unreachable gateway', () => {
  it('makes its devices offline with their last state and update time', async () => {
    const resident = await createResident(environment);
    environment.clock.advanceTime({ hours: 1 });

    await pollWithFailureMode(resident.gateway, 'connectionReset');

    expect(await fetchDevice(resident, 'heating')).toMatchObject({
      online: false,
      state: { targetTemperature: 22 },
      updatedAt: '2030-03-06T01:00:00.001Z',
    });
  });

  it('is announced to residents live', async () => {
    const resident = await createResident(environment);
    const socket = await connectSocket(environment, resident);

    await pollWithFailureMode(resident.gateway, 'malformedResponse');

    await socket.waitForEvent('gateway:status');
    expect((await fetchDashboard(resident)).gatewayOnline).toBe(false);
  });

  it('receives no command, also after it recovers', async () => {
    const resident = await createResident(environment);
    await pollWithFailureMode(resident.gateway, 'serverError');

    const response = await sendCommand(resident, 'livingLight', {
      power: true,
    });
    await pollWithFailureMode(resident.gateway, 'none');

    expect(response.body.code).toBe('device_offline');
    expect(resident.gateway.getRequests('device-command')).toEqual([]);
  });

  it('does not affect another complex', async () => {
    const resident = await createResident(environment);

    await pollWithFailureMode(
      (await createComplex(environment)).gateway,
      'serverError',
    );

    expect((await fetchDevice(resident, 'heating')).online).toBe(true);
  });
});

describe('the sync after a recovery', () => {
  it('stores a change from the outage without a history row', async () => {
    const resident = await createResident(environment);
    resident.gateway.getDevice(resident.household, 'livingLight').state.power =
      true;

    await simulateOutage(resident);

    expect(await fetchDevice(resident, 'livingLight')).toMatchObject({
      online: true,
      state: { power: true },
    });
    expect(await fetchControlLogs(resident)).toEqual([]);
  });

  it('keeps an unlisted device as offline', async () => {
    const resident = await createResident(environment);
    resident.gateway.getHousehold(resident.household).devices.pop();

    await simulateOutage(resident);

    expect((await fetchDevice(resident, 'bedroomLight')).online).toBe(false);
  });
});
