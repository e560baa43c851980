import { inArray } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { generateId } from '../../src/db/columns.ts';
import { runTransaction, type Database } from '../../src/db/database.ts';
import { automations } from '../../src/features/automations/tables.ts';
import { getZonedTime } from '../../src/features/complexes/calendar.ts';
import { devices } from '../../src/features/devices/tables.ts';
import { households } from '../../src/features/households/tables.ts';
import { enqueueJob } from '../../src/jobs/enqueueJob.ts';
import type { FactoryContext, TestComplex } from './factories.ts';

const unitsPerFloor = 4;
export const unitsPerBuilding = 60;

/** A statement accepts at most 65,535 parameters. */
const insertBatchSize = 1_000;

interface AutomationBatch {
  automationIds: string[];
  dueAt: Date;
}

export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += insertBatchSize) {
    await db.insert(table).values(rows.slice(offset, offset + insertBatchSize));
  }
}

/** Inserts households in buildings 101, 102 and so on, and returns their ids. */
export async function insertHouseholds(
  { db }: FactoryContext,
  complex: TestComplex,
  householdCount: number,
): Promise<string[]> {
  const rows = Array.from({ length: householdCount }, (_, index) => {
    const floor = 1 + Math.floor((index % unitsPerBuilding) / unitsPerFloor);
    return {
      id: generateId(),
      complexId: complex.id,
      building: String(101 + Math.floor(index / unitsPerBuilding)),
      unit: String(floor * 100 + 1 + (index % unitsPerFloor)),
      floor,
    };
  });
  await insertRows(db, households, rows);
  return rows.map(row => row.id);
}

export function buildLightRow(householdId: string, externalId: string) {
  return {
    id: generateId(),
    householdId,
    externalId,
    driver: 'light',
    room: '거실',
    name: '조명',
    state: { power: false, brightness: 80 },
    updatedAt: new Date(0),
    online: true,
    onlineObservedAt: new Date(0),
  } satisfies typeof devices.$inferInsert;
}

/**
 * Inserts households that each have a light and a daily automation for the minute of `time`.
 * None is due until scheduleAutomations is called.
 */
export async function insertAutomatedHouseholds(
  context: FactoryContext,
  complex: TestComplex,
  householdCount: number,
  time = context.clock.now(),
): Promise<AutomationBatch> {
  const dueMinute = getZonedTime(time, complex.timeZone).startOf('minute');
  const householdIds = await insertHouseholds(context, complex, householdCount);
  const lightRows = householdIds.map(id => buildLightRow(id, 'livingLight'));
  const automationRows = lightRows.map(light => ({
    id: generateId(),
    complexId: complex.id,
    householdId: light.householdId,
    name: '조명 켜기',
    conditions: [
      {
        type: 'time' as const,
        time: dueMinute.toFormat('HH:mm'),
        weekdays: [1, 2, 3, 4, 5, 6, 7],
      },
    ],
    actions: [{ deviceId: light.id, command: { power: true } }],
  }));
  await insertRows(context.db, devices, lightRows);
  await insertRows(context.db, automations, automationRows);
  return {
    automationIds: automationRows.map(row => row.id),
    dueAt: dueMinute.toJSDate(),
  };
}

/** Sets nextRunAt for the whole batch at once, and enqueues the job that a cron tick would. */
export async function scheduleAutomations(
  { db }: FactoryContext,
  { automationIds, dueAt }: AutomationBatch,
): Promise<void> {
  await runTransaction(db, async transaction => {
    await transaction
      .update(automations)
      .set({ nextRunAt: dueAt })
      .where(inArray(automations.id, automationIds));
    await enqueueJob(transaction, 'runScheduler', {});
  });
}
