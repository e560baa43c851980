import { sql } from 'drizzle-orm';
import type { ServiceDependencies } from '../../dependencies.ts';
import { UnavailableError } from '../../errors.ts';
import { registerRoute } from '../../http/registerRoute.ts';
import type { Api } from '../../http/routeDefinition.ts';
import { allowAnonymous } from '../access/authorizers.ts';

async function checkHealth({ db, logger }: ServiceDependencies): Promise<void> {
  try {
    await db.execute(sql`select 1`);
  } catch (error) {
    logger.warn({ err: error }, 'Health check query failed');
    throw new UnavailableError(
      'service_unavailable',
      'Database is unavailable',
    );
  }
}

export function registerHealthRoutes(api: Api): void {
  registerRoute(api, {
    operationId: 'checkHealth',
    summary: 'Respond with 204 if the database is reachable, and 503 otherwise',
    method: 'get',
    path: '/health',
    authorize: allowAnonymous,
    security: [],
    handle: checkHealth,
  });
}
