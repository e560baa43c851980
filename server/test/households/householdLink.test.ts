import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { lockOccupancy } from '../../src/features/households/households.ts';
import { fetchAccount } from '../support/accountRequests.ts';
import {
  createComplex,
  createHousehold,
  createManager,
  createResident,
  createUser,
} from '../support/factories.ts';
import {
  createResidentInComplex,
  linkHousehold,
} from '../support/householdRequests.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const linkNewUser = async (household, overrides) =>
  linkHousehold(await createUser(environment), household, overrides);

describe('a valid registration code', () => {
  it('makes its first user the head', async () => {
    const response = await linkNewUser(await createHousehold(environment));

    expect(response.body.membership).toMatchObject({
      role: 'head',
      status: 'active',
      building: '101',
      unit: '1201',
    });
  });

  it('makes a later user pending', async () => {
    const { household } = await createResident(environment);

    const response = await linkNewUser(household);

    expect(response.body.membership).toMatchObject({
      role: 'member',
      status: 'pending',
    });
  });

  it('makes exactly one of three simultaneous users the head', async () => {
    const household = await createHousehold(environment);
    const applicants = await Promise.all(
      [1, 2, 3].map(() => createUser(environment)),
    );

    const responses = await sendDuringTransaction(
      environment,
      transaction => lockOccupancy(transaction, household),
      () => applicants.map(user => linkHousehold(user, household)),
    );

    expect(responses.map(({ body }) => body.membership.role).sort()).toEqual([
      'head',
      'member',
      'member',
    ]);
  });

  it('returns the same membership to a retry', async () => {
    const head = await createResident(environment);

    const response = await linkHousehold(head, head.household);

    expect(response.body.membership).toMatchObject({
      id: head.membershipId,
      role: 'head',
    });
  });

  it.each([
    ['101동', '1203호', '101', '1203'],
    [' 101 ', ' 1203 호', '101', '1203'],
    ['１０１', '１２０３', '101', '1203'],
    ['제101동', '0203', '101', '203'],
    ['가동', 'b101호', '가', 'B101'],
    ['가동'.normalize('NFD'), 'B101', '가', 'B101'],
  ])(
    'matches building %j and unit %j to %s/%s',
    async (typedBuilding, typedUnit, building, unit) => {
      const household = await createHousehold(environment, { building, unit });

      const response = await linkNewUser(household, {
        building: typedBuilding,
        unit: typedUnit,
      });

      expect(response.body.membership).toMatchObject({ building, unit });
    },
  );

  it.each([' ', '-'])('is accepted with the separator %j', async separator => {
    const household = await createHousehold(environment);

    const response = await linkNewUser(household, {
      registrationCode: household.registrationCode
        .match(/.../g)
        .join(separator),
    });

    expect(response.status).toBe(200);
  });

  it('keeps the manager role of its user', async () => {
    const household = await createHousehold(environment);
    const manager = await createManager(environment, household.complex);

    const response = await linkHousehold(manager, household);

    expect(response.body).toMatchObject({
      isManager: true,
      membership: { role: 'head' },
    });
  });
});

describe('linking is rejected', () => {
  it.each([
    ['an incorrect code', { registrationCode: '000000' }],
    ['an unknown unit', { unit: '9999' }],
    ['an unknown complex', { complexId: randomUUID() }],
  ])('with the same 422 for %s', async (_name, overrides) => {
    const response = await linkNewUser(
      await createHousehold(environment),
      overrides,
    );

    expect(response.status).toBe(422);
    expect(response.body.fields).toMatchObject([
      { path: 'registrationCode', code: 'invalid_registration_code' },
    ]);
  });

  it('for a code that was hashed with another server secret', async () => {
    const household = await createHousehold(
      { db: environment.db, serverSecret: randomUUID() },
      { complex: await createComplex(environment) },
    );

    expect((await linkNewUser(household)).status).toBe(422);
  });

  it('for a second household', async () => {
    const resident = await createResident(environment);
    const household = await createHousehold(environment, {
      complex: resident.complex,
    });

    expect((await linkHousehold(resident, household)).body.code).toBe(
      'already_linked',
    );
  });

  it('for the manager of another complex', async () => {
    const manager = await createManager(
      environment,
      await createComplex(environment),
    );

    const response = await linkHousehold(
      manager,
      await createHousehold(environment),
    );

    expect(response.body.code).toBe('complex_mismatch');
  });
});

it('opens only the community in a complex completed in 2020', async () => {
  const resident = await createResidentInComplex(environment, {
    completedOn: '2020-06-01',
  });

  expect((await fetchAccount(resident)).complex).toMatchObject({
    homeControlAvailable: false,
    features: [],
  });
  expect((await resident.apiClient.get('/dashboard')).body.code).toBe(
    'home_control_unavailable',
  );
  expect((await resident.apiClient.get('/posts')).status).toBe(200);
  expect(resident.gateway.requests).toEqual([]);
});
