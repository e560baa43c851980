import { normalizeClientAddress } from '../../http/clientAddress.ts';
import type { Authorizer } from '../../http/routeDefinition.ts';
import { assertFeatureAvailable } from '../complexes/availability.ts';
import type { FeatureKey } from '../complexes/schemas.ts';
import {
  checkActiveMember,
  checkComplexMember,
  checkConsent,
  checkFeedWriter,
  checkHomeControl,
  checkManager,
} from './accessRules.ts';
import type { ActiveMember, AnonymousCaller, SessionUser } from './callers.ts';
import { authenticateBearer } from './sessionUser.ts';

function createAuthorizer<Caller>(
  checkAccess: (user: SessionUser) => Caller,
): Authorizer<Caller> {
  return async (dependencies, request) =>
    checkAccess(
      await authenticateBearer(dependencies, request.headers.authorization),
    );
}

export const allowAnonymous: Authorizer<AnonymousCaller> = (
  _dependencies,
  request,
) => Promise.resolve({ ipAddress: normalizeClientAddress(request.ip ?? '') });

/** Accepts outdated consent, so that a user who declines can still sign out or delete the account. */
export const requireSession = createAuthorizer(user => user);
export const requireConsent = createAuthorizer(checkConsent);
export const requireComplexMember = createAuthorizer(checkComplexMember);
export const requireFeedWriter = createAuthorizer(checkFeedWriter);
export const requireActiveMember = createAuthorizer(checkActiveMember);
export const requireHomeControl = createAuthorizer(checkHomeControl);
export const requireManager = createAuthorizer(checkManager);

export function requireFeature(
  featureKey: FeatureKey,
): Authorizer<ActiveMember> {
  return createAuthorizer(user => {
    const member = checkHomeControl(user);
    assertFeatureAvailable(member.complex, featureKey);
    return member;
  });
}
