import { writeFile } from 'node:fs/promises';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { createSocketPushSender } from '../../server/src/realtime/pushSender.ts';
import {
  createManager,
  createResident,
  type TestResident,
  type TestUser,
} from '../../server/test/support/factories.ts';
import { TestEnvironment } from '../../server/test/support/TestEnvironment.ts';
import { startPreviewServer } from './startPreviewServer.ts';

interface Fixtures {
  /** The real server on its own database. */
  environment: TestEnvironment;
  /** Mina, the head of unit 1201 in a complex with every feature. */
  resident: TestResident;
  /** Jun, the head of unit 1202 in the same complex. */
  otherResident: TestResident;
  /** A manager of the same complex, without a household. */
  manager: TestUser;
  /** A client that shares no storage with `page`. */
  secondPage: Page;
  /** Sets the clock of the server and of every client. */
  setTime: (isoTimestamp: string) => Promise<void>;
}

/** Starts the clock of the context at the server's time, and fails the test after an uncaught error. */
async function runWithContext(
  context: BrowserContext,
  { clock }: TestEnvironment,
  runTest: () => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  context.on('weberror', webError => uncaughtErrors.push(webError.error()));
  // With setFixedTime, a debounced callback would never run, because it compares Date.now() values.
  await context.clock.setSystemTime(clock.now());
  await runTest();
  expect.soft(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  environment: async ({}, provideFixture, testInfo) => {
    const environment = new TestEnvironment({
      createPushSender: createSocketPushSender,
    });
    await environment.start();
    await provideFixture(environment);
    if (testInfo.status !== testInfo.expectedStatus) {
      const path = testInfo.outputPath('server.log');
      await writeFile(path, environment.logLines.join(''));
      await testInfo.attach('server log', { path });
    }
    await environment.stop();
  },

  baseURL: async ({ environment }, provideFixture) => {
    const previewServer = await startPreviewServer(environment.serverUrl);
    await provideFixture(previewServer.resolvedUrls?.local[0]);
    await previewServer.close();
  },

  context: ({ context, environment }, provideFixture) =>
    runWithContext(context, environment, () => provideFixture(context)),

  secondPage: async ({ browser, baseURL, environment }, provideFixture) => {
    const context = await browser.newContext({ baseURL });
    await runWithContext(context, environment, async () =>
      provideFixture(await context.newPage()),
    );
    await context.close();
  },

  setTime: ({ browser, environment }, provideFixture) =>
    provideFixture(async isoTimestamp => {
      environment.clock.setTime(isoTimestamp);
      for (const context of browser.contexts()) {
        await context.clock.setSystemTime(isoTimestamp);
      }
    }),

  resident: async ({ environment }, provideFixture) =>
    provideFixture(await createResident(environment, { displayName: 'Mina' })),

  otherResident: async ({ environment, resident }, provideFixture) =>
    provideFixture(
      await createResident(environment, {
        complex: resident.complex,
        displayName: 'Jun',
      }),
    ),

  manager: async ({ environment, resident }, provideFixture) =>
    provideFixture(await createManager(environment, resident.complex)),
});

export { expect };
