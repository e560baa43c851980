import { randomInt, randomUUID } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { subtractDuration } from '../../src/clock.ts';
import { getSingleRow, type Transaction } from '../../src/db/database.ts';
import { featureKeySchema } from '../../src/features/complexes/schemas.ts';
import { complexes } from '../../src/features/complexes/tables.ts';
import { hashRegistrationCode } from '../../src/features/households/registrationCodes.ts';
import {
  households,
  memberships,
  type Household,
  type Membership,
} from '../../src/features/households/tables.ts';
import { users } from '../../src/features/users/tables.ts';
import { formatSixDigitCode } from '../../src/schemas/text.ts';
import { testAccounts, unoccupiedUnit } from '../testAccounts.ts';
import type { SeedContext, SeedResident } from './seedContext.ts';

export const iotComplexId = '00000000-0000-4000-8000-000000000001';
export const iotComplexName = '한빛마을 리버파크';
export const seedAddress = { building: '101', unit: '1203' };

const otherResidentNames = [
  '초록지붕',
  '보리아빠',
  '산책러',
  '두부네',
  '햇살가득',
  '새벽수영',
  '라떼한잔',
  '민들레',
];

interface SeedOptions {
  transaction: Transaction;
  now: Date;
  serverSecret: string;
  consentVersion: string;
}

interface SeedAccount {
  email: string;
  password: string;
  displayName: string;
}

async function insertUser(
  { transaction, now, consentVersion }: SeedOptions,
  { email, password, displayName }: SeedAccount,
  membership?: Pick<
    Membership,
    'complexId' | 'householdId' | 'role' | 'status'
  >,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  const user = getSingleRow(
    await transaction
      .insert(users)
      .values({
        authSubject: email,
        passwordHash,
        displayName,
        locale: 'ko',
        consentVersion,
        consentAt: now,
        createdAt: now,
      })
      .returning(),
  );
  if (membership) {
    await transaction.insert(memberships).values({
      ...membership,
      userId: user.id,
      statusChangedAt: subtractDuration(now, { days: 2 }),
    });
  }
  return user.id;
}

async function insertResident(
  options: SeedOptions,
  account: SeedAccount,
  household: Household,
  { role = 'head', status = 'active' }: Partial<Membership> = {},
): Promise<SeedResident> {
  const userId = await insertUser(options, account, {
    complexId: household.complexId,
    householdId: household.id,
    role,
    status,
  });
  return { userId, household };
}

function buildHouseholdRows(serverSecret: string, complexId: string) {
  const floors = Array.from({ length: 12 }, (_, index) => index + 1);
  const addresses = ['101', '102'].flatMap(building =>
    floors.flatMap(floor =>
      ['01', '02', '03'].map(line => ({
        complexId,
        building,
        unit: `${floor}${line}`,
        floor,
      })),
    ),
  );
  return addresses.map(address => {
    const isUnoccupiedUnit =
      address.building === unoccupiedUnit.building &&
      address.unit === unoccupiedUnit.unit;
    const registrationCode = isUnoccupiedUnit
      ? unoccupiedUnit.registrationCode
      : formatSixDigitCode(randomInt(1_000_000));
    return {
      ...address,
      registrationCodeHash: hashRegistrationCode(
        serverSecret,
        address,
        registrationCode,
      ),
    };
  });
}

async function seedComplex(
  options: SeedOptions,
  values: typeof complexes.$inferInsert,
  headAccount: SeedAccount,
): Promise<SeedContext> {
  const { transaction, now, serverSecret } = options;
  const { id: complexId } = getSingleRow(
    await transaction.insert(complexes).values(values).returning(),
  );
  const rows = await transaction
    .insert(households)
    .values(buildHouseholdRows(serverSecret, complexId))
    .returning();
  const headHousehold = getSingleRow(
    rows.filter(
      row =>
        row.building === seedAddress.building && row.unit === seedAddress.unit,
    ),
  );
  const otherResidents: SeedResident[] = [];
  for (const [index, household] of rows.entries()) {
    const displayName = otherResidentNames[index];
    if (displayName) {
      otherResidents.push(
        await insertResident(
          options,
          {
            displayName,
            email: `${randomUUID().slice(0, 8)}@maru.example`,
            password: randomUUID(),
          },
          household,
        ),
      );
    }
  }
  return {
    transaction,
    now,
    complexId,
    otherResidents,
    head: await insertResident(options, headAccount, headHousehold),
  };
}

export async function seedResidents(options: SeedOptions) {
  const iotContext = await seedComplex(
    options,
    {
      id: iotComplexId,
      name: iotComplexName,
      address: '서울특별시 마루구 한빛로 12',
      completedOn: '2023-05-01',
      iotEnabled: true,
      features: featureKeySchema.options,
    },
    testAccounts.head,
  );
  const communityOnlyContext = await seedComplex(
    options,
    {
      name: '솔내음 아파트',
      address: '경기도 마루시 솔내음길 7',
      completedOn: '2020-03-01',
      iotEnabled: false,
      features: [],
    },
    testAccounts.communityOnly,
  );
  await insertResident(
    options,
    testAccounts.member,
    iotContext.head.household,
    { role: 'member' },
  );
  await insertResident(
    options,
    testAccounts.pending,
    iotContext.head.household,
    { role: 'member', status: 'pending' },
  );
  await insertUser(options, testAccounts.manager, {
    complexId: iotComplexId,
    householdId: null,
    role: 'manager',
    status: 'active',
  });
  await insertUser(options, testAccounts.unlinked);
  return { iotContext, communityOnlyContext };
}
