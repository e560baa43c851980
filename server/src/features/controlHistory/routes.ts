import { z } from 'zod';
import { timeCursorQuerySchema } from '../../db/pagination.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { requireHomeControl } from '../access/authorizers.ts';
import { deviceParamsSchema } from '../devices/schemas.ts';
import { listControlHistory, listDeviceHistory } from './controlHistory.ts';
import { controlLogPageSchema, controlLogSchema } from './schemas.ts';

export function registerControlHistoryRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'listDeviceHistory',
    summary: "List a device's last 20 control log rows",
    method: 'get',
    path: '/devices/{deviceId}/history',
    authorize: requireHomeControl,
    params: deviceParamsSchema,
    response: z.array(controlLogSchema),
    handle: (dependencies, member, { params }) =>
      listDeviceHistory(dependencies, member, params.deviceId),
  });

  registerRoute(api, {
    operationId: 'listControlHistory',
    summary: "List the household's control log, newest first",
    method: 'get',
    path: '/control-logs',
    authorize: requireHomeControl,
    query: timeCursorQuerySchema,
    response: controlLogPageSchema,
    handle: (dependencies, member, { query }) =>
      listControlHistory(dependencies, member, query.cursor),
  });
}
