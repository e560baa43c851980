import { ForbiddenError } from '../../errors.ts';
import { assertHomeControlAvailable } from '../complexes/availability.ts';
import type { Household } from '../households/tables.ts';
import type { ActiveMember, ComplexMember, SessionUser } from './callers.ts';

/** Null for a pending member, who sees nothing of the household. */
export function getActiveHousehold({
  household,
  membership,
}: SessionUser): Household | null {
  return membership?.status === 'active' ? household : null;
}

export function checkConsent(user: SessionUser): SessionUser {
  if (!user.hasCurrentConsent) {
    throw new ForbiddenError(
      'consent_required',
      `User ${user.userId} has not accepted the current consent version`,
    );
  }
  return user;
}

export function checkComplexMember(user: SessionUser): ComplexMember {
  const { complex } = checkConsent(user);
  if (!complex) {
    throw new ForbiddenError(
      'membership_required',
      `User ${user.userId} has no membership`,
    );
  }
  return { ...user, complex };
}

export function checkActiveMember(user: SessionUser): ActiveMember {
  const { complex, household, membership } = checkComplexMember(user);
  if (!household || !membership) {
    throw new ForbiddenError(
      'membership_required',
      `User ${user.userId} has no household`,
    );
  }
  if (membership.status !== 'active') {
    throw new ForbiddenError(
      'approval_required',
      `Membership ${membership.id} is ${membership.status}`,
    );
  }
  return { ...user, complex, household, membership };
}

export function checkFeedWriter(user: SessionUser): ComplexMember {
  return user.isManager ? checkComplexMember(user) : checkActiveMember(user);
}

export function checkHomeControl(user: SessionUser): ActiveMember {
  const member = checkActiveMember(user);
  assertHomeControlAvailable(member.complex);
  return member;
}

export function checkManager(user: SessionUser): ComplexMember {
  const member = checkComplexMember(user);
  if (!member.isManager) {
    throw new ForbiddenError(
      'manager_required',
      `User ${user.userId} is not a manager`,
    );
  }
  return member;
}
