import { authenticateToken } from '../../src/features/access/sessionUser.ts';
import { signImage } from '../../src/features/images/signedUrls.ts';
import type { TestUser } from '../support/factories.ts';
import type { Fixture } from './fixture.ts';
import type { OperationInput } from './openApiOperations.ts';

/** Builds a valid request. It creates whatever the request consumes, so it can be called repeatedly. */
export type InputBuilder = (
  fixture: Fixture,
  caller: TestUser,
) => OperationInput | Promise<OperationInput>;

export const buildEmptyInput: InputBuilder = () => ({});

/** Signs for the caller's own session, so that only the caller's access decides the status. */
export async function buildImageInput(
  { environment }: Fixture,
  { token }: TestUser,
  reference: Parameters<typeof signImage>[2],
): Promise<OperationInput> {
  const path = { imageId: reference.imageId };
  if (!token) {
    return { path, query: { size: 'full' } };
  }
  const user = await authenticateToken(environment.server.dependencies, token);
  const { url } = signImage(environment.serverSecret, user, reference);
  return {
    path,
    query: Object.fromEntries(new URL(url, environment.serverUrl).searchParams),
  };
}
