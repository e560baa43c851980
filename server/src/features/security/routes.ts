import { z } from 'zod';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { idempotencyHeadersSchema } from '../../schemas/common.ts';
import { securityModeSchema } from '../../schemas/state.ts';
import { requireFeature } from '../access/authorizers.ts';
import { commandResultSchema } from '../controlLogs/schemas.ts';
import { setSecurityMode } from './securityMode.ts';

export function registerSecurityRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'setSecurityMode',
    summary: 'Set the security mode and wait up to 10 s for the gateway',
    method: 'put',
    path: '/security-mode',
    authorize: requireFeature('security'),
    headers: idempotencyHeadersSchema,
    body: z.object({ mode: securityModeSchema }),
    response: z.object({ result: commandResultSchema }),
    handle: (dependencies, member, { body, headers }) =>
      setSecurityMode(
        dependencies,
        member,
        body.mode,
        headers['idempotency-key'],
      ),
  });
}
