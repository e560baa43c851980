import { randomUUID } from 'node:crypto';
import type { Response } from 'supertest';
import { signIn } from '../support/accountRequests.ts';
import type { FactoryContext, TestUser } from '../support/factories.ts';

/** Sends the requests in sequence, and returns the number of responses by status. */
export async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<Response>,
): Promise<Record<number, number>> {
  const countsByStatus: Record<number, number> = {};
  for (let index = 0; index < requestCount; index++) {
    const { status } = await sendRequest(index);
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

export function sendIncorrectPassword(
  context: FactoryContext,
  { email }: Pick<TestUser, 'email'>,
) {
  return signIn(context, { email, password: randomUUID() });
}
