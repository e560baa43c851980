import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { requireFeature } from '../access/authorizers.ts';
import { cancelReservation, createReservation } from './reservationChanges.ts';
import {
  getReservationOverview,
  listPastReservations,
} from './reservationQueries.ts';
import {
  reservationInputSchema,
  reservationOverviewSchema,
  reservationPageSchema,
  reservationParamsSchema,
  reservationSchema,
} from './schemas.ts';

export function registerVisitorCarRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'getReservationOverview',
    summary: 'Get the active visitor car reservations and the recent plates',
    method: 'get',
    path: '/visitor-cars',
    authorize: requireFeature('visitorCar'),
    response: reservationOverviewSchema,
    handle: getReservationOverview,
  });

  registerRoute(api, {
    operationId: 'listPastReservations',
    summary: 'List ended and cancelled visitor car reservations',
    method: 'get',
    path: '/visitor-cars/history',
    authorize: requireFeature('visitorCar'),
    query: timeCursorQuerySchema,
    response: reservationPageSchema,
    handle: (dependencies, member, { query }) =>
      listPastReservations(dependencies, member, query.cursor),
  });

  registerRoute(api, {
    operationId: 'createReservation',
    summary: 'Reserve entry for a visitor car',
    method: 'post',
    path: '/visitor-cars',
    authorize: requireFeature('visitorCar'),
    headers: idempotencyHeadersSchema,
    body: reservationInputSchema,
    response: reservationSchema,
    handle: (dependencies, member, { body, headers }) =>
      createReservation(dependencies, member, body, headers['idempotency-key']),
  });

  registerRoute(api, {
    operationId: 'cancelReservation',
    summary: 'Cancel a booked visitor car reservation',
    method: 'delete',
    path: '/visitor-cars/{reservationId}',
    authorize: requireFeature('visitorCar'),
    params: reservationParamsSchema,
    handle: (dependencies, member, { params }) =>
      cancelReservation(dependencies, member, params.reservationId),
  });
}
