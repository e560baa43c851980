import type { Test } from 'supertest';
import type { Page } from '../../src/db/pagination.ts';
import type { Complex } from '../../src/features/complexes/tables.ts';
import { getSuccessBody } from './apiClient.ts';
import {
  buildLinkInput,
  createComplex,
  createManager,
  createResident,
  type FactoryContext,
  type TestHousehold,
  type TestResident,
  type TestUser,
} from './factories.ts';

export function fetchBody<Body>(
  { apiClient }: TestUser,
  path: string,
  query: object = {},
): Promise<Body> {
  return getSuccessBody(apiClient.get(path).query(query));
}

/** Follows nextCursor to the end, and returns the items of each page. */
export async function fetchPages<Item>(
  user: TestUser,
  path: string,
): Promise<Item[][]> {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchBody<Page<Item>>(user, path, { cursor });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

export async function createResidentInComplex(
  context: FactoryContext,
  overrides: Partial<Complex>,
): Promise<TestResident> {
  return createResident(context, {
    complex: await createComplex(context, overrides),
  });
}

export function linkHousehold(
  user: TestUser,
  household: TestHousehold,
  overrides: object = {},
): Test {
  return user.apiClient
    .post('/households/link')
    .send({ ...buildLinkInput(household), ...overrides });
}

export function leaveHousehold(
  user: TestUser,
  { confirmMoveOut = true } = {},
): Test {
  return user.apiClient.post('/households/leave').send({ confirmMoveOut });
}

export function removeMember(caller: TestUser, member: TestResident): Test {
  return caller.apiClient.delete(`/household/members/${member.membershipId}`);
}

export function reissueRegistrationCode(
  manager: TestUser,
  household: TestHousehold,
): Test {
  return manager.apiClient.post(
    `/manager/households/${household.id}/registration-code`,
  );
}

export function requestOccupancyTermination(
  manager: TestUser,
  { id, occupancyIndex }: TestHousehold,
): Test {
  return manager.apiClient
    .post(`/manager/households/${id}/move-out`)
    .send({ occupancyIndex });
}

/** Links a new head, with a new registration code, to a household whose occupancy was terminated. */
export async function createNextOccupant(
  context: FactoryContext,
  { household }: TestResident,
): Promise<TestResident> {
  const manager = await createManager(context, household.complex);
  const { registrationCode } = await getSuccessBody<{
    registrationCode: string;
  }>(reissueRegistrationCode(manager, household));
  return createResident(context, {
    household: { ...household, registrationCode },
  });
}
