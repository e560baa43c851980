import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { ProcessEnvironment } from '../support/ProcessEnvironment.ts';

function printServerLogs({ servers }: ProcessEnvironment): void {
  servers.forEach(server => console.error(server.readErrorLog()));
}

// afterEach hooks run in reverse order, so call this after registering the one that deletes the logs.
function printLogsOnFailure(environment: ProcessEnvironment): void {
  afterEach(({ task }) => {
    if (task.result?.state === 'fail') {
      printServerLogs(environment);
    }
  });
}

/** Gives each test of the calling suite a new database. The test starts its own servers. */
export function useProcessEnvironment(): ProcessEnvironment {
  const environment = new ProcessEnvironment();
  beforeEach(() => environment.start());
  afterEach(() => environment.stop());
  printLogsOnFailure(environment);
  return environment;
}

/** Runs `injectFault` once on a new database. Each test of the calling suite checks one consequence. */
export function useInjectedFault(
  injectFault: () => Promise<void>,
): ProcessEnvironment {
  const environment = new ProcessEnvironment();
  beforeAll(async () => {
    await environment.start();
    await injectFault().catch((error: unknown) => {
      printServerLogs(environment);
      throw error;
    });
  });
  afterAll(() => environment.stop());
  printLogsOnFailure(environment);
  return environment;
}
