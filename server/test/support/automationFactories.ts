import type { Test } from 'supertest';
import type {
  Action,
  Automation,
  AutomationInput,
  AutomationRun,
  Condition,
  RunPage,
} from '../../src/features/automations/schemas.ts';
import type { CapabilityValue, DeviceState } from '../../src/schemas/state.ts';
import { getSuccessBody } from './apiClient.ts';
import type { TestResident } from './factories.ts';
import type { DefaultExternalId } from './gatewayDevices.ts';

/** By default, 07:00 from Monday to Friday. */
export function buildTimeCondition(
  time = '07:00',
  weekdays = [1, 2, 3, 4, 5],
): Condition {
  return { type: 'time', time, weekdays };
}

export function buildDeviceCondition(
  resident: TestResident,
  externalId: DefaultExternalId,
  key: string,
  value: CapabilityValue,
): Condition {
  return {
    type: 'deviceState',
    deviceId: resident.deviceIds[externalId],
    key,
    value,
  };
}

export function buildAction(
  resident: TestResident,
  externalId: DefaultExternalId,
  command: DeviceState,
): Action {
  return { deviceId: resident.deviceIds[externalId], command };
}

/** By default, a manual automation that turns on the living room light. */
export function buildAutomationInput(
  resident: TestResident,
  overrides: Partial<AutomationInput> = {},
): AutomationInput {
  return {
    name: 'Wake up',
    conditions: [{ type: 'manual' }],
    actions: [buildAction(resident, 'livingLight', { power: true })],
    ...overrides,
  };
}

export function sendAutomation(
  resident: TestResident,
  overrides: Partial<AutomationInput> = {},
): Test {
  return resident.apiClient
    .post('/automations')
    .send(buildAutomationInput(resident, overrides));
}

export function createAutomation(
  resident: TestResident,
  overrides: Partial<AutomationInput> = {},
): Promise<Automation> {
  return getSuccessBody(sendAutomation(resident, overrides));
}

export function sendAutomationUpdate(
  resident: TestResident,
  { id, name, conditions, actions }: Automation,
  changes: Partial<AutomationInput>,
): Test {
  return resident.apiClient
    .put(`/automations/${id}`)
    .send({ name, conditions, actions, ...changes });
}

export function sendAutomationEnabled(
  resident: TestResident,
  { id }: Automation,
  enabled: boolean,
): Test {
  return resident.apiClient.put(`/automations/${id}/enabled`).send({ enabled });
}

export function sendManualTrigger(
  resident: TestResident,
  { id }: Automation,
): Test {
  return resident.apiClient.post(`/automations/${id}/runs`);
}

export function fetchAutomations(
  resident: TestResident,
): Promise<Automation[]> {
  return getSuccessBody(resident.apiClient.get('/automations'));
}

/** Returns the first page, newest first. */
export async function fetchRuns(
  resident: TestResident,
  { id }: Automation,
): Promise<AutomationRun[]> {
  const { items } = await getSuccessBody<RunPage>(
    resident.apiClient.get(`/automations/${id}/runs`),
  );
  return items;
}
