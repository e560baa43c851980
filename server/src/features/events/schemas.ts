import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { externalIdSchema, reportBaseSchema } from '../../gateway/protocol.ts';
import { allowNull } from '../../schemas/common.ts';
import { createTextSchema } from '../../schemas/text.ts';
import { imageSchema } from '../images/schemas.ts';
import { normalizePlate } from '../visitorCars/plates.ts';

const visitorLocationSchema = z.enum(['frontDoor', 'lobby']);
const emergencyKindSchema = z
  .enum(['fire', 'gasLeak', 'intrusion', 'waterLeak', 'panic', 'other'])
  .meta({ id: 'EmergencyKind' });

const eventPayloadSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        type: z.literal('parcel'),
        locker: z.string(),
        carrier: z.string().optional(),
      })
      .meta({ id: 'ParcelPayload' }),
    z
      .object({ type: z.literal('visitor'), location: visitorLocationSchema })
      .meta({ id: 'VisitorPayload' }),
    z
      .object({
        type: z.literal('vehicleEntry'),
        plate: z.string(),
        hasReservation: z.boolean(),
      })
      .meta({ id: 'VehicleEntryPayload' }),
    z
      .object({
        type: z.literal('emergency'),
        kind: emergencyKindSchema,
        room: z.string().optional(),
        englishRoom: z.string().optional(),
      })
      .meta({ id: 'EmergencyPayload' }),
  ])
  .meta({ id: 'EventPayload' });

export const householdEventSchema = z
  .object({
    id: z.uuid(),
    payload: eventPayloadSchema,
    image: allowNull(imageSchema),
    at: z.date(),
    collectedAt: allowNull(z.date()),
    read: z.boolean().meta({
      description: 'For an emergency, whether this user acknowledged it.',
    }),
  })
  .meta({ id: 'HouseholdEvent' });

export const eventPageSchema = createPageSchema(householdEventSchema).meta({
  id: 'EventPage',
});

export const eventSummarySchema = z
  .object({ unreadCount: z.int(), latestAt: allowNull(z.date()) })
  .meta({ id: 'EventSummary' });

const labelSchema = createTextSchema(60);
const optionalLabelSchema = createTextSchema(60, {
  allowEmpty: true,
}).optional();

export const eventReportSchemas = [
  reportBaseSchema.extend({
    type: z.literal('parcel'),
    parcelId: externalIdSchema,
    locker: labelSchema,
    carrier: optionalLabelSchema,
  }),
  reportBaseSchema.extend({
    type: z.literal('parcelCollected'),
    parcelId: externalIdSchema,
  }),
  reportBaseSchema.extend({
    type: z.literal('visitor'),
    location: visitorLocationSchema,
    imageBase64: z.string().optional(),
  }),
  reportBaseSchema.extend({
    type: z.literal('vehicleEntry'),
    plate: labelSchema.overwrite(normalizePlate),
  }),
  reportBaseSchema.extend({
    type: z.literal('emergency'),
    kind: emergencyKindSchema,
    room: optionalLabelSchema,
    englishRoom: optionalLabelSchema,
  }),
] as const;

export type EventPayload = z.infer<typeof eventPayloadSchema>;
export type EmergencyKind = z.infer<typeof emergencyKindSchema>;
export type HouseholdEvent = z.infer<typeof householdEventSchema>;
export type EventSummary = z.infer<typeof eventSummarySchema>;
export type EventReport = z.infer<(typeof eventReportSchemas)[number]>;
