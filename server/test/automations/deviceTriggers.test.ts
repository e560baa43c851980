import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import type { DeviceState } from '../../src/schemas/state.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildAction,
  buildDeviceCondition,
  createAutomation,
  fetchAutomations,
  fetchRuns,
  sendAutomationEnabled,
  sendAutomationUpdate,
} from '../support/automationFactories.ts';
import {
  fetchDashboard,
  fetchDevice,
  sendCommand,
} from '../support/deviceRequests.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  changeDeviceState,
  getCommandTargets,
  insertRun,
  runManually,
} from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

const setLightPower = (power: boolean) =>
  changeDeviceState(environment, resident, 'livingLight', { power });

beforeEach(async () => {
  resident = await createResident(environment);
  automation = await createAutomation(resident, {
    conditions: [buildDeviceCondition(resident, 'livingLight', 'power', true)],
    actions: [buildAction(resident, 'ventilation', { level: 'low' })],
  });
});

describe('a device condition', () => {
  it('triggers when a wall pad change makes it true', async () => {
    await setLightPower(true);

    expect(await fetchRuns(resident, automation)).toMatchObject([
      {
        status: 'completed',
        trigger: { type: 'deviceState', key: 'power', value: true },
      },
    ]);
  });

  it('triggers when a command from the app makes it true', async () => {
    await sendCommand(resident, 'livingLight', { power: true });
    await environment.waitForJobs();

    expect(getCommandTargets(resident)).toEqual(['livingLight', 'ventilation']);
  });

  it.each<DeviceState>([{ power: true }, { brightness: 10 }, { power: false }])(
    'that is already true does not trigger on a report of %j',
    async change => {
      await setLightPower(true);
      environment.clock.advanceTime({ minutes: 2 });

      await changeDeviceState(environment, resident, 'livingLight', change);

      expect(await fetchRuns(resident, automation)).toHaveLength(1);
    },
  );

  it('does not trigger on the first report of a value', async () => {
    const { gateway, household } = resident;
    delete gateway.getDevice(household, 'heating').state.currentTemperature;
    await changeDeviceState(environment, resident, 'heating', {});
    const heatingAutomation = await createAutomation(resident, {
      conditions: [
        buildDeviceCondition(resident, 'heating', 'currentTemperature', 28),
      ],
    });

    await changeDeviceState(environment, resident, 'heating', {
      currentTemperature: 28,
    });

    expect(await fetchRuns(resident, heatingAutomation)).toEqual([]);
  });

  it('does not trigger a disabled automation', async () => {
    await sendAutomationEnabled(resident, automation, false);

    await setLightPower(true);

    expect(await fetchRuns(resident, automation)).toEqual([]);
  });

  it('with a second one runs only when both are true', async () => {
    await sendAutomationUpdate(resident, automation, {
      conditions: [
        ...automation.conditions,
        buildDeviceCondition(resident, 'heating', 'power', false),
      ],
    });

    await setLightPower(true);
    await changeDeviceState(environment, resident, 'heating', { power: false });

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'completed' },
      {
        status: 'skipped',
        unmetCondition: { deviceId: resident.deviceIds.heating },
      },
    ]);
  });
});

describe('a gateway reconnect', () => {
  async function reconnectGateway() {
    resident.gateway.failureMode = 'connectionReset';
    await environment.runCronJob('runScheduler');
    resident.gateway.failureMode = 'none';
    await environment.runCronJob('runScheduler');
  }

  it('updates the security mode and triggers nothing', async () => {
    await getSuccessBody(
      sendAutomationUpdate(resident, automation, {
        conditions: [{ type: 'securityMode', mode: null }],
      }),
    );
    resident.gateway.getHousehold(resident.household).securityMode = 'away';

    await reconnectGateway();

    expect(await fetchDashboard(resident)).toMatchObject({
      security: { mode: 'away' },
    });
    expect(await fetchRuns(resident, automation)).toEqual([]);
  });

  it('updates the device and triggers nothing', async () => {
    const { gateway, household } = resident;
    gateway.getDevice(household, 'livingLight').state.power = true;

    await reconnectGateway();
    await setLightPower(true);

    expect(await fetchDevice(resident, 'livingLight')).toMatchObject({
      online: true,
      state: { power: true },
    });
    expect(await fetchRuns(resident, automation)).toEqual([]);
  });

  it('records a change that is reported more than 5 minutes late as missed', async () => {
    const report = resident.gateway.buildReport(resident.household, {
      type: 'deviceState',
      externalId: 'livingLight',
      state: { power: true, brightness: 80 },
    });
    environment.clock.advanceTime({ minutes: 6 });

    await resident.gateway.sendReports([report]);

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'missed' },
    ]);
  });
});

describe('the minimum run interval', () => {
  it.each([
    [59, { status: 'skipped', skipReason: 'minRunInterval' }],
    [60, { status: 'completed', skipReason: null }],
  ])(
    'records a trigger %i s after the last run as %j',
    async (seconds, expectedRun) => {
      await setLightPower(true);
      await setLightPower(false);
      environment.clock.advanceTime({ seconds });

      await setLightPower(true);

      expect(await fetchRuns(resident, automation)).toMatchObject([
        expectedRun,
        { status: 'completed' },
      ]);
    },
  );

  it('is not restarted by a skipped run, which also keeps lastResult', async () => {
    await runManually(environment, resident, automation);
    environment.clock.advanceTime({ seconds: 40 });

    await setLightPower(true);

    expect(await fetchAutomations(resident)).toMatchObject([
      { secondsUntilRunnable: 20, lastResult: '1 of 1 succeeded' },
    ]);
  });
});

describe('an unfinished run', () => {
  it('makes the next trigger a skipped run', async () => {
    await insertRun(environment, resident, automation, { status: 'running' });

    await setLightPower(true);

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { skipReason: 'alreadyRunning' },
      { status: 'running' },
    ]);
  });
});
