import type { Account, FeatureKey } from '../api';

export function isActiveResident(account: Account): boolean {
  return account.membership?.status === 'active';
}

export function canControlHome(account: Account): boolean {
  return (
    account.hasCurrentConsent &&
    isActiveResident(account) &&
    account.complex?.homeControlAvailable === true
  );
}

export function hasFeature(account: Account, featureKey: FeatureKey): boolean {
  return (
    canControlHome(account) &&
    account.complex?.features.includes(featureKey) === true
  );
}

export function canWriteToFeed(account: Account): boolean {
  return isActiveResident(account) || account.isManager;
}
