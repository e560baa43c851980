import type { Request } from 'express';

/**
 * Headers carry session tokens and query strings carry image signatures, so neither is logged. The
 * path ends at the first percent sign, because a client that encodes a whole URL moves the query there.
 */
export function serializeRequest({ method, path }: Request) {
  return { method, path: path.replace(/%.*/, '%') };
}
