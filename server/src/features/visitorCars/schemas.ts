import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import {
  defineGatewayOperation,
  householdAddressSchema,
} from '../../gateway/protocol.ts';
import {
  allowNull,
  calendarDateSchema,
  idSchema,
} from '../../schemas/common.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import { isValidPlate, normalizePlate } from './plates.ts';

export const reservationParamsSchema = z.object({ reservationId: idSchema });

export const reservationInputSchema = z
  .object({
    plate: z
      .string()
      .overwrite(normalizePlate)
      .refine(
        isValidPlate,
        describeIssue(
          'invalid_plate',
          'Must be 2 or 3 digits, a Hangul syllable and 4 digits',
        ),
      ),
    date: calendarDateSchema,
    fromHour: z.int().min(0).max(23),
    toHour: z.int().min(1).max(24),
  })
  .meta({ id: 'ReservationInput' });

export const reservationSchema = z
  .object({
    id: z.uuid(),
    plate: z.string(),
    date: z.string(),
    fromHour: z.int(),
    toHour: z.int(),
    status: z.enum(['booked', 'entered', 'expired', 'cancelled']),
    deliveryPending: z.boolean().meta({
      description:
        'The gateway has not yet received the reservation or its cancellation.',
    }),
  })
  .meta({ id: 'VisitorCarReservation' });

export const reservationOverviewSchema = z
  .object({
    today: z.string(),
    activeReservations: z.array(reservationSchema),
    recentPlates: z.array(z.string()),
  })
  .meta({ id: 'ReservationOverview' });

export const reservationPageSchema = createPageSchema(reservationSchema).meta({
  id: 'ReservationPage',
});

const gatewayReservationSchema = householdAddressSchema.extend({
  plate: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
});

export const visitorCarOperation = defineGatewayOperation({
  name: 'visitor-car',
  summary: 'Store or cancel a visitor car reservation',
  requestSchema: z.object({
    reservationId: z.uuid(),
    reservation: allowNull(gatewayReservationSchema).meta({
      description: 'Null cancels reservationId permanently.',
    }),
  }),
  responseSchema: z.object({}),
});

export type ReservationInput = z.infer<typeof reservationInputSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
export type ReservationOverview = z.infer<typeof reservationOverviewSchema>;
export type GatewayReservation = z.infer<typeof gatewayReservationSchema>;
