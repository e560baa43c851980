import { randomUUID } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { and, eq, max } from 'drizzle-orm';
import { getSingleRow } from '../../src/db/database.ts';
import type { Account } from '../../src/features/account/schemas.ts';
import { consentDocuments } from '../../src/features/consent/tables.ts';
import { devices } from '../../src/features/devices/tables.ts';
import {
  households,
  memberships,
} from '../../src/features/households/tables.ts';
import { createSession } from '../../src/features/users/sessions.ts';
import { sessions, users } from '../../src/features/users/tables.ts';
import {
  createApiClient,
  getSuccessBody,
  type ApiClient,
} from './apiClient.ts';
import {
  createHousehold,
  type FactoryContext,
  type TestComplex,
  type TestHousehold,
} from './complexFactories.ts';
import { FakeGateway } from './FakeGateway.ts';
import type { DefaultExternalId } from './gatewayDevices.ts';
import { waitUntil } from './waitUntil.ts';

export * from './complexFactories.ts';

export interface TestUser {
  userId: string;
  email: string;
  password: string;
  token: string;
  pushToken: string;
  apiClient: ApiClient;
}

export interface TestResident extends TestUser {
  membershipId: string;
  complex: TestComplex;
  household: TestHousehold;
  gateway: FakeGateway;
  deviceIds: Record<DefaultExternalId, string>;
}

type UserOptions = Partial<
  Pick<typeof users.$inferInsert, 'displayName' | 'locale' | 'consentVersion'>
>;

/** Creates a signed-in user who has consented and has no membership. */
export async function createUser(
  { db, clock, serverUrl }: FactoryContext,
  options: UserOptions = {},
): Promise<TestUser> {
  const email = `${randomUUID()}@maru.example`;
  const password = randomUUID();
  const { version } = getSingleRow(
    await db
      .select({ version: max(consentDocuments.version) })
      .from(consentDocuments),
  );
  const user = getSingleRow(
    await db
      .insert(users)
      .values({
        authSubject: email,
        passwordHash: await hashPassword(password, {
          memoryCost: 8,
          timeCost: 1,
        }),
        displayName: 'Resident',
        locale: 'en',
        consentVersion: String(version),
        createdAt: clock.now(),
        ...options,
      })
      .returning(),
  );
  const token = await createSession(db, clock, user.id);
  const { pushToken } = getSingleRow(
    await db.select().from(sessions).where(eq(sessions.userId, user.id)),
  );
  return {
    userId: user.id,
    email,
    password,
    token,
    pushToken,
    apiClient: createApiClient(serverUrl, token),
  };
}

export function buildLinkInput({
  complexId,
  building,
  unit,
  registrationCode,
}: TestHousehold) {
  return { complexId, building, unit, registrationCode };
}

/** Links a new user through the API: as the head of an unoccupied household, and otherwise as pending. */
export async function createResident(
  context: FactoryContext,
  {
    complex,
    household: existingHousehold,
    ...userOptions
  }: { complex?: TestComplex; household?: TestHousehold } & UserOptions = {},
): Promise<TestResident> {
  const { db } = context;
  const household =
    existingHousehold ?? (await createHousehold(context, { complex }));
  const user = await createUser(context, userOptions);
  const account = await getSuccessBody<Account>(
    user.apiClient.post('/households/link').send(buildLinkInput(household)),
  );
  const isSyncPending = and(
    eq(households.id, household.id),
    eq(households.deviceSyncPending, true),
  );
  await waitUntil(
    'the household is synced',
    async () => (await db.$count(households, isSyncPending)) === 0,
  );
  const deviceRows = await db
    .select()
    .from(devices)
    .where(eq(devices.householdId, household.id));
  return {
    ...user,
    membershipId: account.membership?.id ?? '',
    household,
    complex: household.complex,
    gateway: household.complex.gateway,
    deviceIds: Object.fromEntries(
      deviceRows.map(row => [row.externalId, row.id]),
    ) as TestResident['deviceIds'],
  };
}

export function createPendingMember(
  context: FactoryContext,
  head: TestResident,
  options: UserOptions = {},
): Promise<TestResident> {
  return createResident(context, { household: head.household, ...options });
}

export async function createMember(
  context: FactoryContext,
  head: TestResident,
  options: UserOptions = {},
): Promise<TestResident> {
  const member = await createPendingMember(context, head, options);
  await getSuccessBody(
    head.apiClient.put(`/household/members/${member.membershipId}/approval`),
  );
  return member;
}

/** Makes `existingUser`, or a new user without a household, a manager of the complex. */
export async function createManager(
  context: FactoryContext,
  complex: TestComplex,
  existingUser?: TestUser,
): Promise<TestUser> {
  const user =
    existingUser ?? (await createUser(context, { displayName: 'Manager' }));
  await context.db.insert(memberships).values({
    userId: user.userId,
    complexId: complex.id,
    role: 'manager',
    status: 'active',
    statusChangedAt: context.clock.now(),
  });
  return user;
}
