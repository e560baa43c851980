import { generateId } from '../../src/db/columns.ts';
import {
  getCalendarDate,
  getZonedTime,
} from '../../src/features/complexes/calendar.ts';
import { energyReadings } from '../../src/features/energy/tables.ts';
import type { EventPayload } from '../../src/features/events/schemas.ts';
import { events, visitorImages } from '../../src/features/events/tables.ts';
import { encodeImage } from '../../src/features/images/encodeImage.ts';
import { reservations } from '../../src/features/visitorCars/tables.ts';
import { generateVisitorImage } from './generatedImages.ts';
import { getSeedTime, seedTimeZone, type SeedContext } from './seedContext.ts';

/** Amounts for January to December. */
const seasonalUsage = [
  {
    utility: 'electric',
    unit: 'kWh',
    amounts: [318, 302, 274, 251, 243, 276, 389, 442, 311, 256, 271, 305],
  },
  {
    utility: 'water',
    unit: 'm³',
    amounts: [15, 14, 15, 16, 17, 19, 22, 23, 19, 17, 16, 15],
  },
  { utility: 'gas', unit: 'm³', amounts: [9, 8, 7, 6, 5, 4, 4, 4, 6, 6, 8, 9] },
  {
    utility: 'heat',
    unit: 'Mcal',
    amounts: [1420, 1180, 760, 340, 90, 40, 30, 30, 50, 260, 720, 1260],
  },
] as const;

async function insertEvent(
  { transaction, head }: SeedContext,
  payload: EventPayload,
  at: Date,
  collectedAt?: Date,
): Promise<string> {
  const id = generateId();
  await transaction.insert(events).values({
    id,
    householdId: head.household.id,
    type: payload.type,
    payload,
    at,
    collectedAt,
  });
  return id;
}

async function seedEvents(context: SeedContext): Promise<void> {
  await insertEvent(
    context,
    { type: 'parcel', locker: 'A-12', carrier: '우체국택배' },
    getSeedTime(context, -1, '14:32'),
  );
  await insertEvent(
    context,
    {
      type: 'emergency',
      kind: 'gasLeak',
      room: '주방',
      englishRoom: 'Kitchen',
    },
    getSeedTime(context, -19, '18:12'),
  );
  for (const [index, dayOffset] of [-1, -3, -4, -8, -11].entries()) {
    const minute = String(10 + index * 9);
    await insertEvent(
      context,
      { type: 'parcel', locker: `B-${index + 3}`, carrier: '마루택배' },
      getSeedTime(context, dayOffset - 1, `11:${minute}`),
      getSeedTime(context, dayOffset - 1, `19:${minute}`),
    );
    await insertEvent(
      context,
      { type: 'vehicleEntry', plate: '152러7391', hasReservation: false },
      getSeedTime(context, dayOffset, `18:${minute}`),
    );
    const capturedAt = getSeedTime(
      context,
      dayOffset,
      `1${index + 2}:${minute}`,
    );
    const eventId = await insertEvent(
      context,
      { type: 'visitor', location: index % 2 === 0 ? 'frontDoor' : 'lobby' },
      capturedAt,
    );
    await context.transaction.insert(visitorImages).values({
      eventId,
      capturedAt,
      ...(await encodeImage(await generateVisitorImage(index))),
    });
  }
  await insertEvent(
    context,
    { type: 'vehicleEntry', plate: '38나2046', hasReservation: true },
    getSeedTime(context, -5, '11:24'),
  );
}

async function seedReservations(context: SeedContext): Promise<void> {
  const visits = [
    { plate: '38나2046', dayOffset: -5, status: 'entered' },
    { plate: '207도5518', dayOffset: -12, status: 'booked' },
    { plate: '38나2046', dayOffset: 2, status: 'booked' },
  ] as const;
  for (const { plate, dayOffset, status } of visits) {
    const startsAt = getSeedTime(context, dayOffset, '11:00');
    await context.transaction.insert(reservations).values({
      householdId: context.head.household.id,
      plate,
      status,
      date: getCalendarDate(startsAt, seedTimeZone),
      fromHour: 11,
      toHour: 18,
      startsAt,
      endsAt: getSeedTime(context, dayOffset, '18:00'),
    });
  }
}

async function seedEnergyReadings({
  transaction,
  head,
  now,
}: SeedContext): Promise<void> {
  const today = getZonedTime(now, seedTimeZone);
  const rows = seasonalUsage.flatMap(({ utility, unit, amounts }) =>
    Array.from({ length: 24 }, (_, monthOffset) => {
      const month = today.minus({ months: monthOffset });
      const scale =
        monthOffset === 0
          ? today.day / 31
          : 1 + 0.06 * Math.sin(monthOffset * 1.7);
      const amount =
        Math.round((amounts[month.month - 1] ?? 0) * scale * 10) / 10;
      return {
        householdId: head.household.id,
        month: month.toFormat('yyyy-MM'),
        utility,
        unit,
        amount,
        observedAt: now,
      };
    }),
  );
  await transaction.insert(energyReadings).values(rows);
}

export async function seedServices(context: SeedContext): Promise<void> {
  await seedEvents(context);
  await seedReservations(context);
  await seedEnergyReadings(context);
}
