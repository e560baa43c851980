import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/apiClient.ts';
import { createPost, uploadImage } from '../support/communityFactories.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { countRunsByStatus, waitForFinalRuns } from '../support/runProgress.ts';
import { reportVisitorImage } from '../support/serviceRequests.ts';
import { startAutomationBurst, switchServer } from './recoverySteps.ts';
import { useInjectedFault } from './useProcessEnvironment.ts';

const runProgram = promisify(execFile);

async function createResidentWithContent(environment) {
  const resident = await createResident(environment);
  const image = await uploadImage(resident);
  await createPost(resident, { imageIds: [image.id] });
  await reportVisitorImage(resident);
  await getSuccessBody(sendCommand(resident, 'livingLight', { power: true }));
  return resident;
}

async function downloadImages({ apiClient }) {
  const posts = await getSuccessBody(apiClient.get('/posts'));
  const visitors = await getSuccessBody(apiClient.get('/events?type=visitor'));
  const images = [posts.items[0].images[0], visitors.items[0].image];
  return Promise.all(
    images.map(({ url }) => getSuccessBody(apiClient.get(url))),
  );
}

async function selectRowsByTable(db) {
  const tables = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select record::text from ${sql.identifier(tablename)} record order by 1`,
    );
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

async function dumpAndRestoreDatabase(environment) {
  const dumpPath = join(environment.temporaryDirectory, 'maru.dump');
  const restoredDatabase = await environment.createTemporaryDatabase();
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    environment.databaseUrl,
  ]);
  await runProgram('pg_restore', [
    '--no-owner',
    `--dbname=${restoredDatabase.url}`,
    dumpPath,
  ]);
  return restoredDatabase;
}

describe('a restored backup', () => {
  let resident;
  let expectedImages;
  let expectedRows;
  let restoredRows;
  const environment = useInjectedFault(async () => {
    const server = await environment.startServer();
    resident = await createResidentWithContent(environment);
    expectedImages = await downloadImages(resident);
    await server.stop('SIGTERM');
    expectedRows = await selectRowsByTable(environment.db);

    const { db, url } = await dumpAndRestoreDatabase(environment);
    environment.db = db;
    restoredRows = await selectRowsByTable(db);
    resident = switchServer(resident, await environment.startServer(url));
  });

  it('has every row of every table', () => {
    expect(restoredRows.control_logs).toHaveLength(1);
    expect(restoredRows).toEqual(expectedRows);
  });

  it('serves the same post and visitor images to an existing session', async () => {
    const images = await downloadImages(resident);

    expect(images).toEqual([expect.any(Buffer), expect.any(Buffer)]);
    expect(images).toEqual(expectedImages);
  });

  it('has a working job queue', async () => {
    const complex = await startAutomationBurst(environment, 1);

    await waitForFinalRuns(environment, complex, 1);

    expect(await countRunsByStatus(environment, complex)).toEqual({
      completed: 1,
    });
  });
});
