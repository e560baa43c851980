import { getSingleRow } from '../../src/db/database.ts';
import { computeNextRunAt } from '../../src/features/automations/schedule.ts';
import type {
  Action,
  Condition,
} from '../../src/features/automations/schemas.ts';
import {
  automationRuns,
  automations,
} from '../../src/features/automations/tables.ts';
import { controlLogs } from '../../src/features/controlLogs/tables.ts';
import { devices } from '../../src/features/devices/tables.ts';
import { securityStates } from '../../src/features/security/tables.ts';
import { buildSeedDevices } from './buildSeedDevices.ts';
import { getSeedTime, seedTimeZone, type SeedContext } from './seedContext.ts';

async function insertControlLog(
  context: SeedContext,
  row: Pick<typeof controlLogs.$inferInsert, 'command' | 'at'> &
    Partial<typeof controlLogs.$inferInsert>,
) {
  const { household, userId } = context.head;
  await context.transaction.insert(controlLogs).values({
    householdId: household.id,
    occupancyIndex: 0,
    target: 'device',
    source: 'app',
    userId: row.source ? null : userId,
    result: 'ok',
    ...row,
  });
}

async function insertAutomation(
  context: SeedContext,
  name: string,
  trigger: Condition,
  actions: Action[],
  lastRunAt: Date,
): Promise<void> {
  const { transaction, complexId, head, now } = context;
  const nextRunAt = computeNextRunAt([trigger], seedTimeZone, now);
  const automation = getSingleRow(
    await transaction
      .insert(automations)
      .values({
        complexId,
        householdId: head.household.id,
        name,
        conditions: [trigger],
        actions,
        nextRunAt,
        lastRunAt,
      })
      .returning(),
  );
  await transaction.insert(automationRuns).values({
    automationId: automation.id,
    complexId,
    trigger,
    triggeredAt: lastRunAt,
    chainDepth: 1,
    status: 'completed',
    actions,
    actionResults: actions.map(() => 'ok' as const),
  });
  for (const action of actions) {
    await insertControlLog(context, {
      ...action,
      source: 'automation',
      automationName: name,
      at: lastRunAt,
    });
  }
}

export async function seedDevices(context: SeedContext): Promise<void> {
  const { transaction, head, now } = context;
  const householdId = head.household.id;
  const rows = await transaction
    .insert(devices)
    .values(
      buildSeedDevices().map(device => ({
        ...device,
        householdId,
        updatedAt: now,
        onlineObservedAt: now,
      })),
    )
    .returning();
  const buildAction = (
    externalId: string,
    command: Action['command'],
  ): Action => ({
    deviceId: getSingleRow(rows.filter(row => row.externalId === externalId))
      .id,
    command,
  });

  const departedAt = getSeedTime(context, -1, '08:21');
  const returnedAt = getSeedTime(context, -1, '18:47');
  await transaction.insert(securityStates).values({
    householdId,
    mode: 'off',
    observedAt: returnedAt,
    changedAt: returnedAt,
    changedBy: head.userId,
    changeSource: 'app',
  });
  await insertControlLog(context, {
    target: 'elevator',
    command: { floor: 12 },
    at: getSeedTime(context, -1, '08:19'),
  });
  await insertControlLog(context, {
    target: 'security',
    command: { mode: 'away' },
    at: departedAt,
  });
  await insertControlLog(context, {
    target: 'security',
    command: { mode: 'off' },
    at: returnedAt,
  });
  await insertControlLog(context, {
    ...buildAction('ventilation', { level: 'low' }),
    result: 'timeout',
    at: getSeedTime(context, -2, '19:40'),
  });
  await insertControlLog(context, {
    ...buildAction('heating', { targetTemperature: 22 }),
    at: getSeedTime(context, -1, '18:05'),
  });
  await insertControlLog(context, {
    ...buildAction('gasValve', { locked: false }),
    source: 'wallpad',
    at: getSeedTime(context, -1, '19:02'),
  });
  await insertControlLog(context, {
    ...buildAction('livingLight', { power: false }),
    source: 'wallpad',
    at: getSeedTime(context, -1, '23:26'),
  });

  await insertAutomation(
    context,
    '아침 준비',
    { type: 'time', time: '07:00', weekdays: [1, 2, 3, 4, 5, 6, 7] },
    [buildAction('livingLight', { power: true })],
    getSeedTime(context, -1, '07:00'),
  );
  await insertAutomation(
    context,
    '외출할 때',
    { type: 'securityMode', mode: 'away' },
    [
      buildAction('livingLight', { power: false }),
      buildAction('gasValve', { locked: true }),
      buildAction('heating', { targetTemperature: 18 }),
    ],
    departedAt,
  );
}
