import { sql } from 'drizzle-orm';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { allowAnonymous } from '../access/authorizers.ts';

export function registerHealthRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'checkHealth',
    summary: 'Respond with 204 if the database is reachable, and 503 otherwise',
    method: 'get',
    path: '/health',
    authorize: allowAnonymous,
    security: [],
    handle: async ({ db }) => {
      await db.execute(sql`select 1`);
    },
  });
}
