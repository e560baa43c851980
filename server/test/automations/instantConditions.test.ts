import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import type { SecurityMode } from '../../src/schemas/state.ts';
import {
  buildDeviceCondition,
  buildTimeCondition,
  createAutomation,
  fetchRuns,
} from '../support/automationFactories.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import { sendReport, setSecurityMode } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  changeDeviceState,
  firstDueTime,
  getCommandTargets,
  reportDeviceOffline,
  runSchedulerAt,
} from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;

beforeEach(async () => {
  resident = await createResident(environment);
});

async function reportSecurityMode(mode: SecurityMode) {
  await sendReport(resident, { type: 'securityMode', mode });
  await environment.waitForJobs();
}

const createSecurityAutomation = (mode: SecurityMode | null) =>
  createAutomation(resident, { conditions: [{ type: 'securityMode', mode }] });

describe('a security condition', () => {
  it.each([
    ['away', 'away', 1],
    ['away', 'night', 0],
    [null, 'night', 1],
    [null, 'off', 0],
  ] as const)(
    'for mode %s, when mode off is followed by %s, gives %i runs',
    async (conditionMode, reportedMode, expectedRunCount) => {
      const automation = await createSecurityAutomation(conditionMode);

      await reportSecurityMode(reportedMode);

      expect(await fetchRuns(resident, automation)).toHaveLength(
        expectedRunCount,
      );
    },
  );

  it('records the mode that the app set as the trigger', async () => {
    const automation = await createSecurityAutomation(null);

    await setSecurityMode(resident, 'night');
    await environment.waitForJobs();

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'completed', trigger: { type: 'securityMode', mode: 'night' } },
    ]);
  });
});

describe.each([
  [
    'time',
    buildTimeCondition(),
    () => runSchedulerAt(environment, firstDueTime),
  ],
  [
    'security',
    { type: 'securityMode', mode: 'away' },
    () => reportSecurityMode('away'),
  ],
] as const)(
  'a %s condition with a device condition',
  (_type, instantCondition, triggerInstantCondition) => {
    let automation: Automation;
    const satisfyDeviceCondition = () =>
      changeDeviceState(environment, resident, 'gasValve', { locked: true });

    beforeEach(async () => {
      automation = await createAutomation(resident, {
        conditions: [
          instantCondition,
          buildDeviceCondition(resident, 'gasValve', 'locked', true),
        ],
      });
    });

    it('is not triggered by the device condition', async () => {
      await satisfyDeviceCondition();

      expect(await fetchRuns(resident, automation)).toEqual([]);
    });

    it('runs if the device condition is true at that instant', async () => {
      await satisfyDeviceCondition();

      await triggerInstantCondition();

      expect(getCommandTargets(resident)).toEqual(['livingLight']);
    });

    it('is skipped with the unmet condition if that is false', async () => {
      await triggerInstantCondition();

      expect(await fetchRuns(resident, automation)).toMatchObject([
        {
          status: 'skipped',
          skipReason: 'conditionNotMet',
          unmetCondition: { key: 'locked', value: true },
        },
      ]);
    });

    it('is skipped if the device is offline, whatever its last state', async () => {
      await satisfyDeviceCondition();
      await reportDeviceOffline(resident, 'gasValve');

      await triggerInstantCondition();

      expect(await fetchRuns(resident, automation)).toMatchObject([
        { status: 'skipped', skipReason: 'conditionDeviceOffline' },
      ]);
    });
  },
);
