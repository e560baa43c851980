import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import {
  calendarDateSchema,
  idSchema,
  idempotencyHeadersSchema,
} from '../../schemas/common.ts';
import {
  requireActiveMember,
  requireComplexMember,
  requireManager,
} from '../access/authorizers.ts';
import { cancelBooking, createBooking, listBookings } from './bookings.ts';
import { createFacility, updateFacility } from './facilityChanges.ts';
import { listFacilities } from './facilityQueries.ts';
import {
  bookingInputSchema,
  bookingPageSchema,
  bookingQuerySchema,
  bookingSchema,
  facilityInputSchema,
  facilityParamsSchema,
  facilitySchema,
  facilityUpdateResultSchema,
  slotListSchema,
} from './schemas.ts';
import { listSlots } from './slotAvailability.ts';

export function registerFacilityRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listFacilities',
    summary: "List the complex's facilities",
    method: 'get',
    path: '/facilities',
    authorize: requireComplexMember,
    response: z.array(facilitySchema),
    handle: listFacilities,
  });

  registerRoute(api, {
    operationId: 'listSlots',
    summary: "List a facility's slots on a date, by default today",
    method: 'get',
    path: '/facilities/{facilityId}/slots',
    authorize: requireComplexMember,
    params: facilityParamsSchema,
    query: z.object({ date: calendarDateSchema.optional() }),
    response: slotListSchema,
    handle: (dependencies, viewer, { params, query }) =>
      listSlots(dependencies, viewer, params.facilityId, query.date),
  });

  registerRoute(api, {
    operationId: 'listBookings',
    summary: "List the household's upcoming or past bookings",
    method: 'get',
    path: '/bookings',
    authorize: requireActiveMember,
    query: bookingQuerySchema,
    response: bookingPageSchema,
    handle: (dependencies, member, { query }) =>
      listBookings(dependencies, member, query),
  });

  registerRoute(api, {
    operationId: 'createBooking',
    summary: 'Book a slot',
    method: 'post',
    path: '/bookings',
    authorize: requireActiveMember,
    headers: idempotencyHeadersSchema,
    body: bookingInputSchema,
    response: bookingSchema,
    handle: (dependencies, member, { body, headers }) =>
      createBooking(dependencies, member, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'cancelBooking',
    summary: 'Cancel a booking before it starts',
    method: 'delete',
    path: '/bookings/{bookingId}',
    authorize: requireActiveMember,
    params: z.object({ bookingId: idSchema }),
    handle: (dependencies, member, { params }) =>
      cancelBooking(dependencies, member, params.bookingId),
  });

  registerRoute(api, {
    operationId: 'createFacility',
    summary: 'Create a facility',
    method: 'post',
    path: '/manager/facilities',
    authorize: requireManager,
    headers: idempotencyHeadersSchema,
    body: facilityInputSchema,
    response: facilitySchema,
    handle: (dependencies, manager, { body, headers }) =>
      createFacility(dependencies, manager, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'updateFacility',
    summary:
      'Edit or close a facility. A change that cancels bookings needs a second, confirming request',
    method: 'put',
    path: '/manager/facilities/{facilityId}',
    authorize: requireManager,
    params: facilityParamsSchema,
    query: z.object({ affectedBookingsHash: z.string().optional() }),
    body: facilityInputSchema,
    response: facilityUpdateResultSchema,
    handle: (dependencies, manager, { params, query, body }) =>
      updateFacility(
        dependencies,
        manager,
        { ...body, id: params.facilityId },
        query.affectedBookingsHash,
      ),
  });
}
