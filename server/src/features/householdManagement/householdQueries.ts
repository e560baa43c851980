import { and, eq, exists, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { buildPage, pageQueryLimit, type Page } from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import type { ComplexMember } from '../access/callers.ts';
import { normalizeBuilding, normalizeUnit } from '../households/address.ts';
import {
  households,
  memberships,
  type Household,
} from '../households/tables.ts';
import { selectHouseholdMembers } from '../members/memberList.ts';
import type {
  HouseholdDetail,
  HouseholdSearch,
  HouseholdSummary,
} from './schemas.ts';

/** Matches `101`, `101동`, `1203호`, and a building with the start of a unit: `101동 12`, `101-1203`. */
function matchesSearchText(searchText: string): SQL | undefined {
  if (searchText === '') {
    return undefined;
  }
  const [, buildingText, unitText] =
    /^(.+?)(?:\s*동\s*|[\s/-]+)([^\s동호].*)$/u.exec(
      searchText.normalize('NFKC'),
    ) ?? [];
  return or(
    eq(households.building, normalizeBuilding(searchText)),
    eq(households.unit, normalizeUnit(searchText)),
    buildingText && unitText
      ? and(
          eq(households.building, normalizeBuilding(buildingText)),
          sql`starts_with(${households.unit}, ${normalizeUnit(unitText)})`,
        )
      : undefined,
  );
}

const isActiveMembershipOfHousehold = and(
  eq(memberships.householdId, households.id),
  eq(memberships.status, 'active'),
);

async function selectHouseholds(
  db: Database,
  manager: ComplexMember,
  condition: SQL | undefined,
): Promise<(Household & HouseholdSummary)[]> {
  const rows = await db
    .select({
      household: households,
      memberCount: db.$count(memberships, isActiveMembershipOfHousehold),
    })
    .from(households)
    .where(and(eq(households.complexId, manager.complex.id), condition))
    .orderBy(households.sortKey)
    .limit(pageQueryLimit);
  return rows.map(({ household, memberCount }) => ({
    ...household,
    memberCount,
    hasRegistrationCode: household.registrationCodeHash !== null,
  }));
}

export async function searchHouseholds(
  { db }: ServiceDependencies,
  manager: ComplexMember,
  { search, filter, cursor }: HouseholdSearch,
): Promise<Page<HouseholdSummary>> {
  const filterConditions = {
    all: undefined,
    occupied: exists(
      db.select().from(memberships).where(isActiveMembershipOfHousehold),
    ),
    withoutCode: isNull(households.registrationCodeHash),
  };
  const condition = and(
    matchesSearchText(search),
    filterConditions[filter],
    cursor && gt(households.sortKey, cursor[0]),
  );
  return buildPage(
    await selectHouseholds(db, manager, condition),
    household => [household.sortKey],
  );
}

export async function getManagedHousehold(
  { db }: ServiceDependencies,
  manager: ComplexMember,
  householdId: string,
): Promise<Household & HouseholdDetail> {
  const [household] = await selectHouseholds(
    db,
    manager,
    eq(households.id, householdId),
  );
  if (!household) {
    throw new NotFoundError('Household', householdId);
  }
  return {
    ...household,
    members: await selectHouseholdMembers(db, householdId),
  };
}
