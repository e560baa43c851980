import { expect, it } from 'vitest';
import {
  fetchControlLogs,
  fetchDevice,
  sendCommand,
} from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { sampleReports, sendReport } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment({ config: { gatewayTimeoutMs: 3_000 } });

async function sendCommandToHungGateway() {
  const resident = await createResident(environment);
  resident.gateway.failureMode = 'hang';
  const response = await sendCommand(resident, 'ventilation', {
    level: 'high',
  });
  return { resident, response };
}

it('returns 200 with the result timeout and the last confirmed state', async () => {
  const { response } = await sendCommandToHungGateway();

  expect(response).toMatchObject({
    status: 200,
    body: { result: 'timeout', device: { state: { level: 'off' } } },
  });
});

it('applies a completion after the timeout and keeps the row as timeout', async () => {
  const { resident } = await sendCommandToHungGateway();
  const [{ commandId }] = resident.gateway.getRequests('device-command');

  await sendReport(resident, { ...sampleReports.deviceState, commandId });

  expect((await fetchDevice(resident, 'ventilation')).state.level).toBe('high');
  expect(await fetchControlLogs(resident)).toMatchObject([
    { source: 'app', result: 'timeout' },
  ]);
});
