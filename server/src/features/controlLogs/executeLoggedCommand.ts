import { sql } from 'drizzle-orm';
import { defineBatchedUpdate } from '../../db/batchedUpdate.ts';
import { generateId } from '../../db/columns.ts';
import {
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { DomainError, ValidationError } from '../../errors.ts';
import type {
  GatewayEndpoint,
  GatewayOutcome,
} from '../../gateway/GatewayClient.ts';
import {
  assertNotFutureObservation,
  type CommandRequest,
  type CommandResponse,
} from '../../gateway/protocol.ts';
import type { DeviceState } from '../../schemas/state.ts';
import { getGatewayEndpoint } from '../complexes/gatewayEndpoint.ts';
import {
  lockOccupancy,
  type HouseholdScope,
} from '../households/households.ts';
import type { Household } from '../households/tables.ts';
import { waitForOriginalResult } from './duplicateCommands.ts';
import { insertPendingLog, type PendingLog } from './insertPendingLog.ts';
import type { CommandResult, CommandTarget } from './schemas.ts';
import { controlLogs } from './tables.ts';

export type CommandOrigin =
  | { source: 'app'; userId: string; idempotencyKey: string }
  | { source: 'automation'; automationName: string; chainDepth: number };

interface LoggedCommand<Response> {
  origin: CommandOrigin;
  target: CommandTarget;
  deviceId?: string;
  command: DeviceState;
  /** Called under the household lock. If true, the result is `ok` without a log row or a gateway call. */
  isRedundant?(transaction: Transaction): Promise<boolean>;
  callGateway(
    endpoint: GatewayEndpoint,
    request: CommandRequest,
  ): Promise<GatewayOutcome<Response>>;
  /** Stores what the gateway reported. Returns whether that is the state that the command requested. */
  applyResponse(transaction: Transaction, response: Response): Promise<boolean>;
}

const updatePendingResult = defineBatchedUpdate(
  controlLogs,
  { id: controlLogs.id, result: controlLogs.result },
  sql`${controlLogs.result} = 'pending'`,
);

async function registerCommand<Response>(
  db: Database,
  household: Household,
  loggedCommand: LoggedCommand<Response>,
  row: PendingLog,
): Promise<'inserted' | 'duplicate' | 'redundant'> {
  if (!loggedCommand.isRedundant) {
    return insertPendingLog(db, row);
  }
  return runTransaction(db, async transaction => {
    await lockOccupancy(transaction, household);
    return (await loggedCommand.isRedundant?.(transaction))
      ? 'redundant'
      : insertPendingLog(transaction, row);
  });
}

async function recordOutcome<Response extends CommandResponse>(
  dependencies: ServiceDependencies,
  loggedCommand: LoggedCommand<Response>,
  pendingLog: PendingLog,
  outcome: GatewayOutcome<Response>,
): Promise<CommandResult> {
  const { db, clock, logger, sharedTransactions } = dependencies;
  const { id: commandId, householdId } = pendingLog;
  if (outcome.result !== 'ok') {
    logger.warn(
      { commandId, reason: outcome.reason },
      'Gateway did not confirm the command',
    );
    await updatePendingResult(db, { id: commandId, result: outcome.result });
    return outcome.result;
  }
  try {
    if (outcome.response.commandId !== commandId) {
      throw new ValidationError(
        'invalid_value',
        `Expected commandId ${commandId}, received ${outcome.response.commandId}`,
      );
    }
    assertNotFutureObservation(outcome.response.observedAt, clock.now());
    return await sharedTransactions.runTransaction(
      householdId,
      async transaction => {
        const isConfirmed = await loggedCommand.applyResponse(
          transaction,
          outcome.response,
        );
        const result = isConfirmed ? 'ok' : 'failed';
        await updatePendingResult(transaction, { id: commandId, result });
        return result;
      },
    );
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    return recordOutcome(dependencies, loggedCommand, pendingLog, {
      result: 'failed',
      reason: error.message,
    });
  }
}

/** Commits a pending ControlLog row, calls the gateway outside any transaction, then stores the result. */
export async function executeLoggedCommand<Response extends CommandResponse>(
  dependencies: ServiceDependencies,
  { complex, household }: HouseholdScope,
  loggedCommand: LoggedCommand<Response>,
): Promise<CommandResult> {
  const { db, clock, config, realtime } = dependencies;
  const endpoint = getGatewayEndpoint(dependencies, complex);
  const row = {
    id: generateId(),
    householdId: household.id,
    occupancyIndex: household.occupancyIndex,
    target: loggedCommand.target,
    deviceId: loggedCommand.deviceId ?? null,
    command: loggedCommand.command,
    at: clock.now(),
    userId: null,
    idempotencyKey: null,
    automationName: null,
    chainDepth: 0,
    ...loggedCommand.origin,
  };
  const status = await registerCommand(db, household, loggedCommand, row);
  if (status === 'redundant') {
    return 'ok';
  }
  if (status === 'duplicate') {
    return waitForOriginalResult(dependencies, row);
  }

  const outcome = await loggedCommand.callGateway(endpoint, {
    commandId: row.id,
    building: household.building,
    unit: household.unit,
    deadlineAt: new Date(row.at.getTime() + config.gatewayTimeoutMs),
  });
  const result = await recordOutcome(dependencies, loggedCommand, row, outcome);
  if (result !== 'ok') {
    realtime.emitEvent(`household:${household.id}`, 'command:failed', {});
  }
  return result;
}
