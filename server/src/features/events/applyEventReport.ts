import { and, eq, lte, sql } from 'drizzle-orm';
import { generateId } from '../../db/columns.ts';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import { encodeImage } from '../images/encodeImage.ts';
import { enqueueHouseholdPush } from '../push/sendPush.ts';
import { markReservationEntered } from '../visitorCars/reservationChanges.ts';
import { buildEventPushMessage } from './eventPushText.ts';
import type { EventPayload, EventReport } from './schemas.ts';
import { events, visitorImages } from './tables.ts';

async function markParcelCollected(
  transaction: Transaction,
  householdId: string,
  { parcelId, observedAt }: Extract<EventReport, { type: 'parcelCollected' }>,
): Promise<void> {
  const { rowCount } = await transaction
    .update(events)
    .set({
      collectedAt: sql`coalesce(${events.collectedAt}, ${observedAt.toISOString()})`,
    })
    .where(
      and(
        eq(events.householdId, householdId),
        eq(events.type, 'parcel'),
        eq(events.parcelId, parcelId),
        lte(events.at, observedAt),
      ),
    );
  if (rowCount === 0) {
    throw new NotFoundError('Parcel with parcelId', parcelId);
  }
}

function buildPayload(
  report: Exclude<EventReport, { type: 'parcelCollected' }>,
  hasReservation: boolean,
): EventPayload {
  switch (report.type) {
    case 'parcel':
      return { type: 'parcel', locker: report.locker, carrier: report.carrier };
    case 'visitor':
      return { type: 'visitor', location: report.location };
    case 'vehicleEntry':
      return { type: 'vehicleEntry', plate: report.plate, hasReservation };
    case 'emergency':
      return {
        type: 'emergency',
        kind: report.kind,
        room: report.room,
        englishRoom: report.englishRoom,
      };
  }
}

export async function applyEventReport(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  householdId: string,
  report: EventReport,
): Promise<void> {
  const { realtime } = dependencies;
  if (report.type === 'parcelCollected') {
    await markParcelCollected(transaction, householdId, report);
    transaction.afterCommit(() =>
      realtime.emitEvent(`household:${householdId}`, 'event:changed', {}),
    );
    return;
  }

  const eventId = generateId();
  const hasReservation =
    report.type === 'vehicleEntry' &&
    (await markReservationEntered(
      dependencies,
      transaction,
      householdId,
      report,
    ));
  const payload = buildPayload(report, hasReservation);
  const parcelId = report.type === 'parcel' ? report.parcelId : null;
  await transaction.insert(events).values({
    id: eventId,
    householdId,
    type: payload.type,
    payload,
    parcelId,
    at: report.observedAt,
  });
  if (report.type === 'visitor' && report.imageBase64) {
    const image = await encodeImage(Buffer.from(report.imageBase64, 'base64'));
    await transaction
      .insert(visitorImages)
      .values({ eventId, ...image, capturedAt: report.observedAt });
  }

  const pushMessage = buildEventPushMessage(eventId, payload);
  if (pushMessage) {
    await enqueueHouseholdPush(transaction, householdId, pushMessage);
  }
  transaction.afterCommit(() =>
    realtime.emitEvent(`household:${householdId}`, 'event:new', {
      eventId,
      type: payload.type,
    }),
  );
}
