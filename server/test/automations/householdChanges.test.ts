import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import {
  automationRuns,
  automations,
} from '../../src/features/automations/tables.ts';
import { deleteAccount } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildAction,
  buildDeviceCondition,
  buildTimeCondition,
  createAutomation,
  fetchAutomations,
  sendAutomationEnabled,
  sendAutomationUpdate,
  sendManualTrigger,
} from '../support/automationFactories.ts';
import { createMember, type TestResident } from '../support/factories.ts';
import { leaveHousehold } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createScheduledAutomation,
  reportDeviceRemoved,
  runManually,
} from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

beforeEach(async () => {
  ({ resident, automation } = await createScheduledAutomation(environment));
});

describe('removing a device', () => {
  const buildHeatingAction = () =>
    buildAction(resident, 'heating', { targetTemperature: 24 });

  it('removes its actions and keeps the others', async () => {
    await sendAutomationUpdate(resident, automation, {
      actions: [...automation.actions, buildHeatingAction()],
    });

    await reportDeviceRemoved(resident, 'livingLight');

    expect(await fetchAutomations(resident)).toMatchObject([
      { enabled: true, actions: [{ command: { targetTemperature: 24 } }] },
    ]);
  });

  it('disables an automation that has no actions left', async () => {
    await reportDeviceRemoved(resident, 'livingLight');

    expect(await fetchAutomations(resident)).toMatchObject([
      { enabled: false, needsEdit: true, actions: [], nextRunAt: null },
    ]);
  });

  it('disables an automation with a condition on it, and keeps the condition', async () => {
    const conditions = [
      buildTimeCondition(),
      buildDeviceCondition(resident, 'heating', 'power', true),
    ];
    await sendAutomationUpdate(resident, automation, { conditions });

    await reportDeviceRemoved(resident, 'heating');

    expect(await fetchAutomations(resident)).toMatchObject([
      { enabled: false, needsEdit: true, conditions },
    ]);
  });

  it('does not change an automation that does not use it', async () => {
    await reportDeviceRemoved(resident, 'heating');

    expect(await fetchAutomations(resident)).toEqual([automation]);
  });

  it.each([
    ['enabling', () => sendAutomationEnabled(resident, automation, true)],
    ['running', () => sendManualTrigger(resident, automation)],
  ])(
    'prevents %s the emptied automation',
    async (_description, sendRequest) => {
      await reportDeviceRemoved(resident, 'livingLight');

      const response = await sendRequest();

      expect(response.status).toBe(409);
      expect(response.body.code).toBe('automation_needs_edit');
    },
  );

  it('disables the emptied automation only until it is edited', async () => {
    await reportDeviceRemoved(resident, 'livingLight');

    const response = await sendAutomationUpdate(resident, automation, {
      actions: [buildHeatingAction()],
    });

    expect(response.body).toMatchObject({
      enabled: true,
      needsEdit: false,
      nextRunAt: '2030-03-06T22:00:00.000Z',
    });
  });
});

describe('a move-out', () => {
  it('deletes the automations and their runs', async () => {
    await runManually(environment, resident, automation);

    await leaveHousehold(resident);

    const { db } = environment;
    expect(
      await db.$count(automations, eq(automations.id, automation.id)),
    ).toBe(0);
    expect(
      await db.$count(
        automationRuns,
        eq(automationRuns.automationId, automation.id),
      ),
    ).toBe(0);
  });
});

describe("deleting a member's account", () => {
  it('keeps the automations that the member created', async () => {
    const member = await createMember(environment, resident);
    await createAutomation(member, { name: 'Sleep' });

    await getSuccessBody(deleteAccount(member));

    expect(await fetchAutomations(resident)).toMatchObject([
      { name: 'Wake up' },
      { name: 'Sleep' },
    ]);
  });
});
