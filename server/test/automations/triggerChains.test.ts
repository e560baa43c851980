import { describe, expect, it } from 'vitest';
import {
  buildAction,
  buildDeviceCondition,
  createAutomation,
  fetchRuns,
} from '../support/automationFactories.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { changeDeviceState, getCommandTargets } from './runHelpers.ts';

const environment = useTestEnvironment();

function createBrightnessAutomation(
  resident: TestResident,
  fromBrightness: number,
  toBrightness: number,
) {
  return createAutomation(resident, {
    conditions: [
      buildDeviceCondition(
        resident,
        'livingLight',
        'brightness',
        fromBrightness,
      ),
    ],
    actions: [
      buildAction(resident, 'livingLight', { brightness: toBrightness }),
    ],
  });
}

describe('automations that trigger each other', () => {
  it('stop after one run each when they form a cycle', async () => {
    const resident = await createResident(environment);
    const firstAutomation = await createBrightnessAutomation(resident, 1, 2);
    await createBrightnessAutomation(resident, 2, 1);

    await changeDeviceState(environment, resident, 'livingLight', {
      brightness: 1,
    });

    expect(getCommandTargets(resident)).toHaveLength(2);
    expect(await fetchRuns(resident, firstAutomation)).toMatchObject([
      { skipReason: 'minRunInterval' },
      { status: 'completed' },
    ]);
  });

  it('stop at depth 5 when they form a chain', async () => {
    const resident = await createResident(environment);
    for (const brightness of [1, 2, 3, 4, 5]) {
      await createBrightnessAutomation(resident, brightness, brightness + 1);
    }
    const sixthAutomation = await createBrightnessAutomation(resident, 6, 7);

    await changeDeviceState(environment, resident, 'livingLight', {
      brightness: 1,
    });

    expect(getCommandTargets(resident)).toHaveLength(5);
    expect(await fetchRuns(resident, sixthAutomation)).toMatchObject([
      { status: 'skipped', skipReason: 'maxChainDepth' },
    ]);
  });
});
