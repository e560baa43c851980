import { expect, it } from 'vitest';
import {
  lockHouseholdExclusively,
  terminateOccupancy,
} from '../../src/features/occupancy/terminateOccupancy.ts';
import { fetchAccount } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import {
  createManager,
  createMember,
  createPendingMember,
  createResident,
} from '../support/factories.ts';
import {
  leaveHousehold,
  linkHousehold,
  requestOccupancyTermination,
} from '../support/householdRequests.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import {
  callElevator,
  reserveVisitorCar,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

it('removes the active members and the pending requests', async () => {
  const head = await createResident(environment);
  const residents = [
    head,
    await createMember(environment, head),
    await createPendingMember(environment, head),
  ];

  await requestOccupancyTermination(
    await createManager(environment, head.complex),
    head.household,
  );

  const accounts = await Promise.all(residents.map(fetchAccount));
  expect(accounts.map(({ membership }) => membership)).toEqual([
    null,
    null,
    null,
  ]);
});

it('revokes the registration code', async () => {
  const head = await createResident(environment);

  await leaveHousehold(head);

  expect((await linkHousehold(head, head.household)).body.code).toBe(
    'invalid_registration_code',
  );
});

it('cancels visitor cars at the gateway, with retries', async () => {
  const head = await createResident(environment);
  const { id } = await getSuccessBody(reserveVisitorCar(head));
  await environment.waitForJobs();
  head.gateway.failureMode = 'serverError';
  await leaveHousehold(head);
  await environment.waitForJobs();

  head.gateway.failureMode = 'none';
  await environment.runCronJob('runScheduler');

  expect(head.gateway.reservations.get(id)).toBeNull();
});

it.each([
  ['device command', head => sendCommand(head, 'livingLight', { power: true })],
  ['security mode change', head => setSecurityMode(head, 'away')],
  ['elevator call', callElevator],
  ['visitor car reservation', reserveVisitorCar],
])('rejects a simultaneous %s with 403', async (_name, sendRequest) => {
  const head = await createResident(environment);

  const [response] = await sendDuringTransaction(
    environment,
    async transaction => {
      const household = await lockHouseholdExclusively(
        transaction,
        head.household.id,
      );
      await terminateOccupancy(environment.server.dependencies, transaction, {
        complex: head.complex,
        household,
      });
    },
    () => [sendRequest(head)],
  );

  expect(response.status).toBe(403);
  expect(head.gateway.requests).toMatchObject([{ operation: 'household' }]);
});
