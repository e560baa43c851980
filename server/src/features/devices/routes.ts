import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { requireHomeControl } from '../access/authorizers.ts';
import {
  deviceCommandResponseSchema,
  deviceCommandSchema,
  deviceParamsSchema,
} from './schemas.ts';
import { sendDeviceCommand } from './sendDeviceCommand.ts';

export function registerDeviceRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'sendDeviceCommand',
    summary: "Set a device's state and wait up to 10 s for the gateway",
    method: 'post',
    path: '/devices/{deviceId}/commands',
    authorize: requireHomeControl,
    params: deviceParamsSchema,
    headers: idempotencyHeadersSchema,
    body: z.object({ command: deviceCommandSchema }),
    response: deviceCommandResponseSchema,
    handle: (dependencies, member, { params, headers, body }) =>
      sendDeviceCommand(dependencies, member, {
        deviceId: params.deviceId,
        command: body.command,
        origin: {
          source: 'app',
          userId: member.userId,
          idempotencyKey: headers['idempotency-key'],
        },
      }),
  });
}
