import { describe, expect, it } from 'vitest';
import { elevatorCalls } from '../../src/features/elevator/tables.ts';
import { lockHouseholdExclusively } from '../../src/features/occupancy/terminateOccupancy.ts';
import { fetchControlLogs, fetchDashboard } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import {
  callElevator,
  sampleReports,
  sendBatch,
  sendReport,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const fetchElevatorCall = async resident =>
  (await fetchDashboard(resident)).elevator.call;
const getGatewayCalls = resident =>
  resident.gateway.getRequests('elevator-call');

it('calls the elevator to the floor of the household and logs the call', async () => {
  const resident = await createResident(environment);

  await callElevator(resident);

  expect(getGatewayCalls(resident)).toMatchObject([
    { building: '101', floor: 12 },
  ]);
  expect(await fetchControlLogs(resident)).toMatchObject([
    { target: 'elevator', deviceId: null, result: 'ok' },
  ]);
});

describe('a second request', () => {
  it('does not reach the gateway when it is simultaneous', async () => {
    const resident = await createResident(environment);

    const responses = await Promise.all([
      callElevator(resident),
      callElevator(resident),
    ]);

    expect(responses.map(({ body }) => body.result)).toEqual(['ok', 'ok']);
    expect(getGatewayCalls(resident)).toHaveLength(1);
  });

  it('does not reach the gateway while the first result is being stored', async () => {
    const resident = await createResident(environment);
    const { id: householdId } = resident.household;

    await sendDuringTransaction(
      environment,
      async transaction => {
        await lockHouseholdExclusively(transaction, householdId);
        await transaction.insert(elevatorCalls).values({
          householdId,
          status: 'called',
          observedAt: environment.clock.now(),
        });
      },
      () => [callElevator(resident)],
    );

    expect(getGatewayCalls(resident)).toEqual([]);
  });

  it.each([
    ['29 seconds', 1, () => environment.clock.advanceTime({ seconds: 29 })],
    ['31 seconds', 2, () => environment.clock.advanceTime({ seconds: 31 })],
    [
      'the arrival',
      2,
      resident =>
        sendReport(resident, { type: 'elevatorStatus', status: 'arrived' }),
    ],
  ])(
    'after %s makes a total of %i gateway calls',
    async (_name, expectedCallCount, advanceCall) => {
      const resident = await createResident(environment);
      await callElevator(resident);
      await advanceCall(resident);

      await callElevator(resident);

      expect(getGatewayCalls(resident)).toHaveLength(expectedCallCount);
    },
  );

  it('succeeds after a failed call', async () => {
    const resident = await createResident(environment);
    resident.gateway.failureMode = 'serverError';
    await callElevator(resident);
    resident.gateway.failureMode = 'none';

    await callElevator(resident);

    expect(await fetchControlLogs(resident)).toMatchObject([
      { result: 'ok' },
      { result: 'failed' },
    ]);
  });
});

describe('a status report', () => {
  it('updates the floor and direction live', async () => {
    const resident = await createResident(environment);
    const socket = await connectSocket(environment, resident);

    await sendReport(resident, sampleReports.elevatorStatus);

    await socket.waitForEvent('elevator:changed');
    expect(await fetchElevatorCall(resident)).toMatchObject({
      status: 'moving',
      currentFloor: 7,
      direction: 'up',
    });
  });

  it('does not replace a newer one', async () => {
    const resident = await createResident(environment);

    await sendBatch(resident, [
      { type: 'elevatorStatus', status: 'arrived' },
      {
        ...sampleReports.elevatorStatus,
        observedAt: '2030-03-06T09:59:59+09:00',
      },
    ]);

    expect((await fetchElevatorCall(resident)).status).toBe('arrived');
  });
});
