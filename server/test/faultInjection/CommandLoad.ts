import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DeviceCommandResponse } from '../../src/features/devices/schemas.ts';
import type { DatabaseProxy } from '../support/DatabaseProxy.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import type { FactoryContext, TestResident } from '../support/factories.ts';
import { waitUntil } from '../support/waitUntil.ts';
import { selectCommandKeys } from './recoverySteps.ts';

const clientCount = 8;
const requestIntervalMs = 20;
const minResponseCount = 30;

type AttemptStatus = number | 'networkError';

/** Concurrent clients that send device commands until they are stopped. */
export class CommandLoad {
  readonly statuses: AttemptStatus[] = [];
  /** The idempotency keys of the commands whose response had the result "ok". */
  readonly acknowledgedKeys: string[] = [];
  private isStopped = false;
  private clientLoops: Promise<void>[] = [];

  constructor(private readonly resident: TestResident) {}

  start(): void {
    this.clientLoops = Array.from({ length: clientCount }, () =>
      this.sendCommands(),
    );
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.all(this.clientLoops);
  }

  /** Counts only the responses that arrive after this call. */
  waitForResponses(expectedStatus: number): Promise<void> {
    const startIndex = this.statuses.length;
    return waitUntil(
      `${minResponseCount} responses have status ${expectedStatus}`,
      () =>
        this.statuses
          .slice(startIndex)
          .filter(status => status === expectedStatus).length >=
        minResponseCount,
    );
  }

  private async sendCommands(): Promise<void> {
    while (!this.isStopped) {
      const idempotencyKey = randomUUID();
      const command = { brightness: this.statuses.length % 100 };
      try {
        const response = await sendCommand(
          this.resident,
          'livingLight',
          command,
        ).set('Idempotency-Key', idempotencyKey);
        this.statuses.push(response.status);
        if ((response.body as Partial<DeviceCommandResponse>).result === 'ok') {
          this.acknowledgedKeys.push(idempotencyKey);
        }
      } catch {
        this.statuses.push('networkError');
      }
      await sleep(requestIntervalMs);
    }
  }
}

/** Resolves when the server is responding to the load. */
export async function startCommandLoad(
  context: FactoryContext,
  resident: TestResident,
): Promise<CommandLoad> {
  const load = new CommandLoad(resident);
  context.registerCleanup(() => load.stop());
  load.start();
  await load.waitForResponses(200);
  return load;
}

/** Cuts the server's connections until the load receives 503, and resolves when it receives 200 again. */
export async function injectOutage(
  proxy: DatabaseProxy,
  load: CommandLoad,
  runDuringOutage?: () => Promise<void>,
): Promise<void> {
  proxy.startOutage();
  await load.waitForResponses(503);
  await runDuringOutage?.();
  proxy.endOutage();
  await load.waitForResponses(200);
}

/** Returns the keys of the acknowledged commands that have no control log row with the result "ok". */
export async function findLostCommandKeys(
  context: FactoryContext,
  { acknowledgedKeys }: CommandLoad,
): Promise<string[]> {
  if (acknowledgedKeys.length === 0) {
    throw new Error('The server acknowledged no command');
  }
  const storedKeys = new Set(await selectCommandKeys(context, 'ok'));
  return acknowledgedKeys.filter(key => !storedKeys.has(key));
}
