import type { Automation } from '../../src/features/automations/schemas.ts';
import {
  automationRuns,
  type RunRow,
} from '../../src/features/automations/tables.ts';
import type { DeviceState } from '../../src/schemas/state.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildTimeCondition,
  createAutomation,
  sendManualTrigger,
} from '../support/automationFactories.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import type { DefaultExternalId } from '../support/gatewayDevices.ts';
import type { TestEnvironment } from '../support/TestEnvironment.ts';

/** The first occurrence of the default time condition after defaultTestTime: a Thursday. */
export const firstDueTime = '2030-03-07T07:00:00+09:00';

export async function createScheduledAutomation(environment: TestEnvironment) {
  const resident = await createResident(environment);
  const automation = await createAutomation(resident, {
    conditions: [buildTimeCondition()],
  });
  return { resident, automation };
}

export async function runSchedulerAt(
  environment: TestEnvironment,
  isoTimestamp: string,
): Promise<void> {
  environment.clock.setTime(isoTimestamp);
  await environment.runCronJob('runScheduler');
}

export async function runManually(
  environment: TestEnvironment,
  resident: TestResident,
  automation: Automation,
): Promise<void> {
  await getSuccessBody(sendManualTrigger(resident, automation));
  await environment.waitForJobs();
}

/** Reports a wall pad change and waits for the runs that it triggers. */
export async function changeDeviceState(
  environment: TestEnvironment,
  { gateway, household }: TestResident,
  externalId: DefaultExternalId,
  change: DeviceState,
): Promise<void> {
  await gateway.simulateWallpadChange(household, externalId, change);
  await environment.waitForJobs();
}

export function reportDeviceOffline(
  { gateway, household }: TestResident,
  externalId: DefaultExternalId,
): Promise<void> {
  return gateway.sendReport(household, {
    type: 'deviceOnline',
    externalId,
    online: false,
  });
}

export function reportDeviceRemoved(
  { gateway, household }: TestResident,
  externalId: DefaultExternalId,
): Promise<void> {
  return gateway.sendReport(household, { type: 'deviceRemoved', externalId });
}

/** Returns the externalId of each command that the gateway has received, in order. */
export function getCommandTargets({ gateway }: TestResident): string[] {
  return gateway
    .getRequests('device-command')
    .map(request => request.externalId);
}

/** Inserts a run without a job, which is the state that a killed process leaves. */
export async function insertRun(
  { db, clock }: TestEnvironment,
  { complex }: TestResident,
  automation: Automation,
  overrides: Partial<RunRow> = {},
): Promise<void> {
  await db.insert(automationRuns).values({
    automationId: automation.id,
    complexId: complex.id,
    trigger: buildTimeCondition(),
    triggeredAt: clock.now(),
    chainDepth: 1,
    status: 'queued',
    actions: automation.actions,
    ...overrides,
  });
}
