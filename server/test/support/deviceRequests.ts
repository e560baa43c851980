import type { Test } from 'supertest';
import type { ControlLog } from '../../src/features/controlHistory/schemas.ts';
import type { Dashboard } from '../../src/features/dashboard/schemas.ts';
import type { Device } from '../../src/features/devices/schemas.ts';
import { getSuccessBody } from './apiClient.ts';
import type { TestResident } from './factories.ts';
import type { DefaultExternalId } from './gatewayDevices.ts';

export function sendCommand(
  resident: TestResident,
  externalId: DefaultExternalId,
  command: object,
): Test {
  return resident.apiClient
    .post(`/devices/${resident.deviceIds[externalId]}/commands`)
    .send({ command });
}

export function fetchDashboard(resident: TestResident): Promise<Dashboard> {
  return getSuccessBody(resident.apiClient.get('/dashboard'));
}

export async function fetchDevice(
  resident: TestResident,
  externalId: DefaultExternalId,
): Promise<Device | undefined> {
  const { devices } = await fetchDashboard(resident);
  return devices.find(device => device.id === resident.deviceIds[externalId]);
}

export async function fetchControlLogs(
  resident: TestResident,
): Promise<ControlLog[]> {
  const { items } = await getSuccessBody<{ items: ControlLog[] }>(
    resident.apiClient.get('/control-logs'),
  );
  return items;
}
