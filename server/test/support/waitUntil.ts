import { setTimeout as sleep } from 'node:timers/promises';

const pollIntervalMs = 10;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = 20_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting until ${description}`,
      );
    }
    await sleep(pollIntervalMs);
  }
}
