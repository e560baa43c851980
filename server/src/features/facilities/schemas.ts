import { z } from 'zod';
import {
  createPageSchema,
  timeCursorQuerySchema,
} from '../../db/pagination.ts';
import { inputLimits } from '../../inputLimits.ts';
import {
  allowNull,
  calendarDateSchema,
  idSchema,
  timestampInputSchema,
} from '../../schemas/common.ts';
import { describeIssue } from '../../schemas/parseInput.ts';
import { createTextSchema } from '../../schemas/text.ts';

export const facilityParamsSchema = z.object({ facilityId: idSchema });

const facilitySettingsSchema = z.object({
  name: createTextSchema(inputLimits.facilityNameLength),
  description: createTextSchema(inputLimits.facilityDescriptionLength, {
    allowEmpty: true,
    multiline: true,
  }),
  slotMinutes: z
    .int()
    .min(inputLimits.minSlotMinutes)
    .max(inputLimits.slotMinutes),
  openHour: z.int().min(0).max(23),
  closeHour: z.int().min(1).max(24),
  capacity: z.int().min(1).max(inputLimits.facilityCapacity),
  maxBookingsPerWeek: z.int().min(1).max(inputLimits.weeklyBookingCount),
  closedDates: z
    .array(calendarDateSchema)
    .max(400)
    .overwrite(dates => [...new Set(dates)].sort()),
  isOpen: z.boolean(),
});

export const facilityInputSchema = facilitySettingsSchema
  .refine(({ openHour, closeHour }) => openHour < closeHour, {
    ...describeIssue('hours_reversed', 'Must be greater than openHour'),
    path: ['closeHour'],
    abort: true,
  })
  .refine(
    ({ openHour, closeHour, slotMinutes }) =>
      slotMinutes <= (closeHour - openHour) * 60,
    {
      ...describeIssue(
        'slot_exceeds_opening_hours',
        'Must fit between openHour and closeHour',
      ),
      path: ['slotMinutes'],
    },
  )
  .meta({ id: 'FacilityInput' });

export const facilitySchema = facilitySettingsSchema
  .extend({ id: z.uuid() })
  .meta({ id: 'Facility' });

export const facilityUpdateResultSchema = z
  .object({
    isSaved: z.boolean(),
    affectedBookings: z.array(
      z.object({
        id: z.uuid(),
        start: z.date(),
        building: z.string(),
        unit: z.string(),
      }),
    ),
    affectedBookingsHash: z.string().meta({
      description:
        'Repeat the request with this value to save and cancel affectedBookings.',
    }),
  })
  .meta({ id: 'FacilityUpdateResult' });

const slotSchema = z
  .object({
    start: z.date(),
    end: z.date(),
    remainingCapacity: z.int(),
    status: z.enum(['available', 'full', 'past', 'bookedByHousehold']),
  })
  .meta({ id: 'FacilitySlot' });

export const slotListSchema = z
  .object({
    date: z.string(),
    today: z.string(),
    slots: z.array(slotSchema),
    remainingWeeklyBookings: allowNull(z.int()).meta({
      description: 'Null for a caller who cannot book.',
    }),
  })
  .meta({ id: 'SlotList' });

export const bookingInputSchema = z
  .object({ facilityId: idSchema, start: timestampInputSchema })
  .meta({ id: 'BookingInput' });

export const bookingSchema = z
  .object({
    id: z.uuid(),
    facilityName: z.string(),
    start: z.date(),
    end: z.date(),
    status: z.enum(['booked', 'cancelled']),
    cancelledByManager: z.boolean(),
    isCancellable: z.boolean(),
  })
  .meta({ id: 'Booking' });

export const bookingQuerySchema = timeCursorQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});

export const bookingPageSchema = createPageSchema(bookingSchema).meta({
  id: 'BookingPage',
});

export type FacilityInput = z.infer<typeof facilityInputSchema>;
export type Facility = z.infer<typeof facilitySchema>;
export type FacilityUpdateResult = z.infer<typeof facilityUpdateResultSchema>;
export type FacilitySlot = z.infer<typeof slotSchema>;
export type SlotList = z.infer<typeof slotListSchema>;
export type BookingInput = z.infer<typeof bookingInputSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type BookingQuery = z.infer<typeof bookingQuerySchema>;
