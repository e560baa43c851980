import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { auditLogs } from '../../src/features/auditLog/tables.ts';
import { lockOccupancy } from '../../src/features/households/households.ts';
import { fetchAccount } from '../support/accountRequests.ts';
import {
  createComplex,
  createHousehold,
  createManager,
  createPendingMember,
  createResident,
  createUser,
} from '../support/factories.ts';
import {
  createNextOccupant,
  fetchBody,
  fetchPages,
  leaveHousehold,
  linkHousehold,
  reissueRegistrationCode,
  requestOccupancyTermination,
} from '../support/householdRequests.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import { buildRequestWithRetry } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function createManagedHousehold() {
  const head = await createResident(environment, { displayName: '서연' });
  return {
    head,
    household: head.household,
    manager: await createManager(environment, head.complex),
  };
}

async function searchAddresses(manager, query) {
  const { items } = await fetchBody(manager, '/manager/households', query);
  return items.map(({ building, unit }) => `${building}/${unit}`);
}

const selectAuditLogs = household =>
  environment.db
    .select()
    .from(auditLogs)
    .where(eq(auditLogs.targetId, household.id));

describe('the household list', () => {
  it.each([
    ['', ['101/201', '101/1201', '102/1201']],
    ['101동', ['101/201', '101/1201']],
    ['1201호', ['101/1201', '102/1201']],
    ['101동 12', ['101/1201']],
    ['102동1201호', ['102/1201']],
    ['１０１-２０１', ['101/201']],
    ['101 %', []],
  ])('matches the search %j', async (search, expectedAddresses) => {
    const complex = await createComplex(environment);
    for (const [building, unit] of [
      ['102', '1201'],
      ['101', '1201'],
      ['101', '201'],
    ]) {
      await createHousehold(environment, { complex, building, unit });
    }

    expect(
      await searchAddresses(await createManager(environment, complex), {
        search,
      }),
    ).toEqual(expectedAddresses);
  });

  it.each([
    ['withoutCode', ['101/1201']],
    ['occupied', ['101/1202']],
  ])('applies the filter %s', async (filter, expectedAddresses) => {
    const { head, manager } = await createManagedHousehold();
    await createResident(environment, { complex: head.complex });
    await createHousehold(environment, { complex: head.complex });
    await leaveHousehold(head);

    expect(await searchAddresses(manager, { filter })).toEqual(
      expectedAddresses,
    );
  });

  it('continues on a second page after 20 households', async () => {
    const complex = await createComplex(environment);
    for (let unit = 1; unit <= 22; unit++) {
      await createHousehold(environment, { complex, unit: String(unit) });
    }

    const pages = await fetchPages(
      await createManager(environment, complex),
      '/manager/households',
    );

    expect(pages.slice(1)).toMatchObject([[{ unit: '21' }, { unit: '22' }]]);
  });
});

it('shows a manager the members of a household with masked addresses', async () => {
  const { head, household, manager } = await createManagedHousehold();
  await createPendingMember(environment, head);

  const detail = await fetchBody(
    manager,
    `/manager/households/${household.id}`,
  );

  expect(detail).toMatchObject({
    memberCount: 1,
    members: [
      {
        displayName: '서연',
        maskedEmail: `${head.email.slice(0, 18)}***@maru.example`,
      },
      { isPending: true },
    ],
  });
});

describe('a reissued code', () => {
  it('revokes the previous code', async () => {
    const { household, manager } = await createManagedHousehold();

    await reissueRegistrationCode(manager, household);

    expect(
      (await linkHousehold(await createUser(environment), household)).status,
    ).toBe(422);
  });

  it('keeps the current head', async () => {
    const { household, manager } = await createManagedHousehold();
    const { body } = await reissueRegistrationCode(manager, household);

    const response = await linkHousehold(
      await createUser(environment),
      household,
      body,
    );

    expect(response.body.membership.status).toBe('pending');
  });

  it('is issued and audited once for a simultaneous retry', async () => {
    const { household, manager } = await createManagedHousehold();

    const [first, second] = await sendDuringTransaction(
      environment,
      transaction => lockOccupancy(transaction, household),
      () =>
        buildRequestWithRetry(() =>
          reissueRegistrationCode(manager, household),
        ),
    );

    expect(second.body).toEqual(first.body);
    expect(await selectAuditLogs(household)).toMatchObject([
      { action: 'household.reissueCode', managerId: manager.userId },
    ]);
  });
});

describe('an occupancy termination by a manager', () => {
  it('is audited', async () => {
    const { household, manager } = await createManagedHousehold();

    await requestOccupancyTermination(manager, household);

    expect(await selectAuditLogs(household)).toMatchObject([
      {
        action: 'household.terminateOccupancy',
        managerId: manager.userId,
        at: new Date('2030-03-06T01:00:00Z'),
      },
    ]);
  });

  it('does not remove the next occupant when it is repeated', async () => {
    const { head, household, manager } = await createManagedHousehold();
    await requestOccupancyTermination(manager, household);
    const nextOccupant = await createNextOccupant(environment, head);

    await requestOccupancyTermination(manager, household);

    expect((await fetchAccount(nextOccupant)).membership.role).toBe('head');
  });
});
