import { afterAll, afterEach, beforeAll } from 'vitest';
import {
  TestEnvironment,
  type TestEnvironmentOptions,
} from './TestEnvironment.ts';

/** Gives the calling Vitest file one server and one database. */
export function useTestEnvironment(
  options?: TestEnvironmentOptions,
): TestEnvironment {
  const environment = new TestEnvironment(options);
  beforeAll(() => environment.start());
  afterEach(async ({ task }) => {
    if (task.result?.state === 'fail') {
      console.error(
        environment.logLines
          .filter(line => !line.startsWith('{"level":30'))
          .join(''),
      );
    }
    await environment.resetBetweenTests();
  });
  afterAll(() => environment.stop());
  return environment;
}
