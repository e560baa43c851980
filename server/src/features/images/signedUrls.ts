import { UnauthenticatedError } from '../../errors.ts';
import { areHashesEqual, computeKeyedHash } from '../../hashing.ts';
import type { Authorizer } from '../../http/routeDefinition.ts';
import type { SessionUser } from '../access/callers.ts';
import { getSessionUser } from '../access/sessionUser.ts';
import { imageQuerySchema, type SignedImage } from './schemas.ts';

interface ImageReference {
  collection: 'post-images' | 'visitor-images';
  imageId: string;
}

function computeImageSignature(
  serverSecret: string,
  imageId: string,
  sessionId: string,
): string {
  return computeKeyedHash(serverSecret, 'imageUrl', [imageId, sessionId]);
}

/** React Native's Image does not send headers on every platform, so the URL identifies the session. */
export function signImage(
  serverSecret: string,
  { sessionId }: SessionUser,
  { collection, imageId }: ImageReference,
): SignedImage {
  const signature = computeImageSignature(serverSecret, imageId, sessionId);
  const baseUrl = `/${collection}/${imageId}?sessionId=${sessionId}&signature=${signature}`;
  return {
    id: imageId,
    url: `${baseUrl}&size=full`,
    thumbnailUrl: `${baseUrl}&size=thumbnail`,
  };
}

/** Authenticates by the URL's signature, then checks the current access of that session's user. */
export function requireImageSignature<Caller>(
  checkAccess: (user: SessionUser) => Caller,
): Authorizer<Caller> {
  return async (dependencies, request) => {
    const query = imageQuerySchema.safeParse(request.query).data;
    const imageId = String(request.params.imageId);
    if (
      !query ||
      !areHashesEqual(
        query.signature,
        computeImageSignature(
          dependencies.config.serverSecret,
          imageId,
          query.sessionId,
        ),
      )
    ) {
      throw new UnauthenticatedError('Image URL has no valid signature');
    }
    return checkAccess(await getSessionUser(dependencies, query.sessionId));
  };
}
