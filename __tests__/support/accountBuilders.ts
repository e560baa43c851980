import testAccounts from '../../dev/testAccounts.json';
import type { Account } from '../../src/api';

export type AccountName = keyof typeof testAccounts.accounts;
type Complex = NonNullable<Account['complex']>;
type Membership = NonNullable<Account['membership']>;

export function buildComplex(overrides: Partial<Complex> = {}): Complex {
  return {
    id: 'complex',
    name: 'Riverside',
    timeZone: 'Asia/Seoul',
    homeControlAvailable: true,
    features: [
      'security',
      'elevator',
      'visitorCar',
      'parcel',
      'visitorImage',
      'energy',
      'vehicleEntry',
      'emergency',
      'appliance',
    ],
    ...overrides,
  };
}

export function buildMembership(
  overrides: Partial<Membership> = {},
): Membership {
  return {
    id: 'membership',
    role: 'head',
    status: 'active',
    building: '101',
    unit: '1203',
    ...overrides,
  };
}

export function buildAccount(
  accountName: AccountName,
  overrides: Partial<Account> = {},
): Account {
  const { email, displayName } = testAccounts.accounts[accountName];
  return {
    id: accountName,
    email,
    displayName,
    locale: 'en',
    notificationSettings: { parcel: true, visitor: true, notice: true },
    hasCurrentConsent: true,
    isManager: false,
    complex: buildComplex(),
    membership: buildMembership(),
    ...overrides,
  };
}

export function buildAccounts(): Record<AccountName, Account> {
  return {
    head: buildAccount('head'),
    member: buildAccount('member', {
      membership: buildMembership({ role: 'member' }),
    }),
    pending: buildAccount('pending', {
      membership: buildMembership({ role: 'member', status: 'pending' }),
    }),
    manager: buildAccount('manager', { isManager: true, membership: null }),
    communityOnly: buildAccount('communityOnly', {
      complex: buildComplex({ homeControlAvailable: false, features: [] }),
    }),
    unlinked: buildAccount('unlinked', { complex: null, membership: null }),
  };
}
