import type { Clock } from '../clock.ts';
import type { OperatorConfig } from '../config.ts';
import { createDatabase, createPool } from '../db/database.ts';
import type { OperatorDependencies } from '../dependencies.ts';
import { GatewayClient } from '../gateway/GatewayClient.ts';
import { createLogger } from '../logger.ts';

export interface CliContext {
  clock: Clock;
  /** Called when a command runs, so that --help needs no settings. */
  loadConfig: () => OperatorConfig;
  printLine: (line: string) => void;
  printErrorLine: (line: string) => void;
}

/** migrateDatabase holds its lock on one connection while it uses another. */
const poolSize = 2;

export async function runWithDependencies<Result>(
  { clock, loadConfig }: CliContext,
  executeCommand: (dependencies: OperatorDependencies) => Promise<Result>,
): Promise<Result> {
  const config = loadConfig();
  const pool = createPool(config.databaseUrl, poolSize, createLogger('silent'));
  const gatewayClient = new GatewayClient(config.gatewayTimeoutMs);
  try {
    return await executeCommand({
      config,
      clock,
      gatewayClient,
      db: createDatabase(pool),
    });
  } finally {
    await Promise.all([gatewayClient.close(), pool.end()]);
  }
}
