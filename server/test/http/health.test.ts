import supertest from 'supertest';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createClientApi } from '../../src/createApi.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { createHttpApp } from '../../src/http/createHttpApp.ts';
import { createLogger } from '../../src/logger.ts';
import { DatabaseProxy } from '../support/DatabaseProxy.ts';
import { executeMaintenanceQuery } from '../support/developmentDatabase.ts';
import { createEmptyDatabase } from '../support/testDatabase.ts';

let database, proxy, pool, app;

beforeEach(async () => {
  const logger = createLogger('silent');
  database = await createEmptyDatabase();
  proxy = new DatabaseProxy(database.url);
  await proxy.start();
  pool = createPool(proxy.url, 1, logger);
  app = createHttpApp(
    { config: { trustedProxyCount: 0 }, logger, db: createDatabase(pool) },
    [createClientApi().router],
  );
});

afterEach(async () => {
  await pool.end();
  await proxy.stop();
  await database.drop();
});

async function fetchHealthStatus() {
  return (await supertest(app).get('/health')).status;
}

it('returns 204 while the database is reachable', async () => {
  expect(await fetchHealthStatus()).toBe(204);
});

it('returns 503 after the database connection is lost', async () => {
  await fetchHealthStatus();

  proxy.startOutage();

  expect(await fetchHealthStatus()).toBe(503);
});

it('returns 503 while the database does not accept connections', async () => {
  await executeMaintenanceQuery(
    `alter database ${database.name} allow_connections false`,
  );

  expect(await fetchHealthStatus()).toBe(503);
});

it('returns 204 again after an outage', async () => {
  proxy.startOutage();
  await fetchHealthStatus();

  proxy.endOutage();

  expect(await fetchHealthStatus()).toBe(204);
});
