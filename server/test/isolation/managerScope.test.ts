import { expect, it } from 'vitest';
import {
  createComplex,
  createManager,
  createPendingMember,
  createResident,
} from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

it("returns 404 for another household's device to a resident who is also a manager", async () => {
  const head = await createResident(environment);
  const resident = await createResident(environment, { complex: head.complex });
  await createManager(environment, head.complex, resident);

  const response = await resident.apiClient.get(
    `/devices/${head.deviceIds.gasValve}/history`,
  );

  expect(response.status).toBe(404);
});

it('requires approval of a pending member who is also a manager', async () => {
  const head = await createResident(environment);
  const pendingMember = await createPendingMember(environment, head);
  await createManager(environment, head.complex, pendingMember);

  const response = await pendingMember.apiClient.get('/dashboard');

  expect(response.body.code).toBe('approval_required');
});

it("ignores a manager membership outside the resident's own complex", async () => {
  const resident = await createResident(environment);
  await createManager(environment, await createComplex(environment), resident);

  const response = await resident.apiClient.get('/me');

  expect(response.body).toMatchObject({
    isManager: false,
    complex: { id: resident.complex.id },
  });
});
