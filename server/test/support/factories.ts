import { randomInt, randomUUID } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { and, eq, max } from 'drizzle-orm';
import type { Clock } from '../../src/clock.ts';
import { getSingleRow, type Database } from '../../src/db/database.ts';
import type { Account } from '../../src/features/account/schemas.ts';
import { deriveGatewaySecret } from '../../src/features/complexes/gatewayEndpoint.ts';
import { featureKeySchema } from '../../src/features/complexes/schemas.ts';
import {
  complexes,
  type Complex,
} from '../../src/features/complexes/tables.ts';
import { consentDocuments } from '../../src/features/consent/tables.ts';
import { devices } from '../../src/features/devices/tables.ts';
import { hashRegistrationCode } from '../../src/features/households/registrationCodes.ts';
import {
  households,
  memberships,
  type Household,
} from '../../src/features/households/tables.ts';
import { createSession } from '../../src/features/users/sessions.ts';
import { sessions, users } from '../../src/features/users/tables.ts';
import { formatSixDigitCode } from '../../src/schemas/text.ts';
import {
  createApiClient,
  getSuccessBody,
  type ApiClient,
} from './apiClient.ts';
import { FakeGateway } from './FakeGateway.ts';
import type { DefaultExternalId } from './gatewayDevices.ts';
import { waitUntil } from './waitUntil.ts';

/** The part of TestEnvironment that factories need. A server in another process can provide it too. */
export interface FactoryContext {
  db: Database;
  clock: Clock;
  serverUrl: string;
  serverSecret: string;
  registerCleanup(callback: () => unknown): void;
}

export interface TestComplex extends Complex {
  gateway: FakeGateway;
}

export interface TestHousehold extends Household {
  complex: TestComplex;
  registrationCode: string;
}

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

/** Creates a complex with every feature and its own running FakeGateway. */
export async function createComplex(
  context: FactoryContext,
  overrides: Partial<Complex> = {},
): Promise<TestComplex> {
  const gateway = new FakeGateway(context.clock);
  await gateway.start();
  context.registerCleanup(() => gateway.stop());
  const complex = getSingleRow(
    await context.db
      .insert(complexes)
      .values({
        name: '한빛마을 1단지',
        completedOn: '2023-05-01',
        iotEnabled: true,
        features: featureKeySchema.options,
        gatewayUrl: gateway.url,
        ...overrides,
      })
      .returning(),
  );
  gateway.connection = {
    serverUrl: context.serverUrl,
    complexId: complex.id,
    secret: deriveGatewaySecret(
      context.serverSecret,
      complex.gatewaySecretSalt,
    ),
  };
  return { ...complex, gateway };
}

/** Creates an unoccupied household. By default, units in a complex are 101/1201, 101/1202 and so on. */
export async function createHousehold(
  context: FactoryContext,
  options: { complex?: TestComplex; building?: string; unit?: string } = {},
): Promise<TestHousehold> {
  const { db, serverSecret } = context;
  const complex = options.complex ?? (await createComplex(context));
  const unit =
    options.unit ??
    String(
      1201 +
        (await db.$count(households, eq(households.complexId, complex.id))),
    );
  const address = {
    complexId: complex.id,
    building: options.building ?? '101',
    unit,
  };
  const registrationCode = formatSixDigitCode(randomInt(1, 1_000_000));
  const registrationCodeHash = hashRegistrationCode(
    serverSecret,
    address,
    registrationCode,
  );
  const household = getSingleRow(
    await db
      .insert(households)
      .values({ ...address, floor: 12, registrationCodeHash })
      .returning(),
  );
  return { ...household, complex, registrationCode };
}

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
