import type { Clock } from './clock.ts';
import type { Config, OperatorConfig } from './config.ts';
import type { Database, Transaction } from './db/database.ts';
import type { SharedTransactions } from './db/SharedTransactions.ts';
import type { GatewayClient } from './gateway/GatewayClient.ts';
import type { RateLimiter } from './http/RateLimiter.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mailer.ts';
import type { PushSender } from './realtime/pushSender.ts';
import type { RealtimeServer } from './realtime/RealtimeServer.ts';
import type { DeviceState, SecurityMode } from './schemas/state.ts';

export type StateChange = {
  householdId: string;
  observedAt: Date;
  /** The command that caused the change, or undefined for a change made on site. */
  commandId: string | undefined;
} & (
  | {
      type: 'deviceState';
      deviceId: string;
      previousState: DeviceState;
      state: DeviceState;
    }
  | { type: 'securityMode'; mode: SecurityMode }
);

/** What operator commands have. They reach sockets by enqueuing a job for a running server. */
export interface OperatorDependencies {
  config: OperatorConfig;
  clock: Clock;
  db: Database;
  gatewayClient: GatewayClient;
}

export interface ServiceDependencies extends OperatorDependencies {
  config: Config;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  rateLimiter: RateLimiter;
  realtime: RealtimeServer;
  sharedTransactions: SharedTransactions;
  /** Awaited inside the transaction that writes the state, so that a crash loses no trigger. */
  onStateChange(transaction: Transaction, change: StateChange): Promise<void>;
}
