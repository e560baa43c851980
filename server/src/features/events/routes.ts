import { z } from 'zod';
import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idSchema } from '../../schemas/common.ts';
import { eventTypeSchema } from '../../schemas/state.ts';
import { checkHomeControl } from '../access/accessRules.ts';
import { requireHomeControl } from '../access/authorizers.ts';
import {
  imageBytesSchema,
  imageParamsSchema,
  imageQuerySchema,
} from '../images/schemas.ts';
import { requireImageSignature } from '../images/signedUrls.ts';
import { listEvents } from './eventQueries.ts';
import { markEventsRead } from './markEventsRead.ts';
import { eventPageSchema } from './schemas.ts';
import { getVisitorImage } from './visitorImages.ts';

const requireVisitorImageViewer = requireImageSignature(checkHomeControl);

export function registerEventRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listEvents',
    summary: "List the household's events of one type, newest first",
    method: 'get',
    path: '/events',
    authorize: requireHomeControl,
    query: timeCursorQuerySchema.extend({ type: eventTypeSchema }),
    response: eventPageSchema,
    handle: (dependencies, member, { query }) =>
      listEvents(dependencies, member, query),
  });

  registerRoute(api, {
    operationId: 'markEventsRead',
    summary:
      'Acknowledge one emergency, or mark an event and the earlier ones of its type as read',
    method: 'put',
    path: '/events/{eventId}/read',
    authorize: requireHomeControl,
    params: z.object({ eventId: idSchema }),
    handle: (dependencies, member, { params }) =>
      markEventsRead(dependencies, member, params.eventId),
  });

  registerRoute(api, {
    operationId: 'getVisitorImage',
    summary: 'Get a visitor image by its signed URL',
    method: 'get',
    path: '/visitor-images/{imageId}',
    authorize: requireVisitorImageViewer,
    security: [],
    params: imageParamsSchema,
    query: imageQuerySchema,
    response: imageBytesSchema,
    responseMediaType: 'image/jpeg',
    handle: (dependencies, member, { params, query }) =>
      getVisitorImage(dependencies, member, params.imageId, query.size),
  });
}
