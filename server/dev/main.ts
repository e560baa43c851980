import pg from 'pg';
import createPrettyStream from 'pino-pretty';
import { systemClock } from '../src/clock.ts';
import { createServer } from '../src/createServer.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';
import type { Mailer } from '../src/mailer.ts';
import { createSocketPushSender } from '../src/realtime/pushSender.ts';
import { waitForShutdownSignal } from '../src/shutdownSignal.ts';
import { executeMaintenanceQuery } from '../test/support/developmentDatabase.ts';
import { createDevelopmentConfig } from './developmentConfig.ts';
import { startDevelopmentGateway } from './developmentGateway.ts';
import { seedDatabase } from './seedData/seedDatabase.ts';
import { iotComplexName } from './seedData/seedResidents.ts';
import { testAccounts, unoccupiedUnit } from './testAccounts.ts';

const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n${text}`);
    return Promise.resolve();
  },
};

async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  const { rowCount } = await executeMaintenanceQuery(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await executeMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

function exitWithDatabaseError(error: NodeJS.ErrnoException): never {
  console.error(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL as in server/.env.example.`,
  );
  process.exit(1);
}

function printTestAccounts(): void {
  console.log('Test logins:');
  for (const { email, password, description } of Object.values(testAccounts)) {
    console.log(`  ${email.padEnd(24)}${password}  ${description}`);
  }
  const { building, unit, registrationCode } = unoccupiedUnit;
  console.log(
    `Unoccupied unit: ${iotComplexName}, building ${building}, unit ${unit}, code ${registrationCode}`,
  );
}

const config = createDevelopmentConfig();
await ensureDatabaseExists(config.databaseUrl).catch(exitWithDatabaseError);

const server = createServer({
  config,
  clock: systemClock,
  logger: createLogger(config.logLevel, createPrettyStream()),
  mailer: consoleMailer,
  createPushSender: createSocketPushSender,
});
await migrateDatabase(server.dependencies.db);
await seedDatabase(server.dependencies);
const stopGateway = await startDevelopmentGateway(server.dependencies);
const port = await server.start({ cronEnabled: true });
console.log(`API: http://localhost:${port}`);
printTestAccounts();

await waitForShutdownSignal();
await server.stop();
await stopGateway();
