import { describe, expect, it } from 'vitest';
import {
  fetchControlLogs,
  fetchDashboard,
  sendCommand,
} from '../support/deviceRequests.ts';
import { createResidentInComplex } from '../support/householdRequests.ts';
import { sampleReports, sendReport } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const createResidentWithoutAppliances = () =>
  createResidentInComplex(environment, { features: [] });

describe('without the appliance feature key', () => {
  it('the dashboard lists no appliance', async () => {
    const { devices } = await fetchDashboard(
      await createResidentWithoutAppliances(),
    );

    expect(devices.map(({ kind }) => kind)).toEqual([
      'light',
      'heating',
      'ventilation',
      'gasValve',
      'light',
    ]);
  });

  it('a command to an appliance gives 404', async () => {
    const response = await sendCommand(
      await createResidentWithoutAppliances(),
      'airConditioner',
      { power: true },
    );

    expect(response.status).toBe(404);
  });

  it('a change of an appliance adds no history row', async () => {
    const resident = await createResidentWithoutAppliances();

    await resident.gateway.simulateWallpadChange(
      resident.household,
      'airConditioner',
      { power: true },
    );

    expect(await fetchControlLogs(resident)).toEqual([]);
  });

  it('a change of an appliance is not emitted', async () => {
    const resident = await createResidentWithoutAppliances();
    const socket = await connectSocket(environment, resident);

    await resident.gateway.simulateWallpadChange(
      resident.household,
      'airConditioner',
      { mode: 'dry' },
    );
    await sendReport(resident, sampleReports.deviceState);

    expect(await socket.waitForEvent('device:state')).toMatchObject({
      deviceId: resident.deviceIds.ventilation,
    });
  });
});
