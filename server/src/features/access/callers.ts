import type { Complex } from '../complexes/tables.ts';
import type { HouseholdScope } from '../households/households.ts';
import type { Household, Membership } from '../households/tables.ts';

export interface AnonymousCaller {
  /** For IPv6, the /64 prefix. */
  ipAddress: string;
}

type ResidentMembership = Pick<
  Membership,
  'id' | 'role' | 'status' | 'statusChangedAt'
>;

export interface SessionUser {
  sessionId: string;
  userId: string;
  pushToken: string;
  hasCurrentConsent: boolean;
  isManager: boolean;
  complex: Complex | null;
  household: Household | null;
  membership: ResidentMembership | null;
}

/** A manager, or a resident who is active or pending. */
export interface ComplexMember extends SessionUser {
  complex: Complex;
}

export interface ActiveMember extends ComplexMember, HouseholdScope {
  household: Household;
  membership: ResidentMembership;
}
