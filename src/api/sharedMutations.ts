// With a fixedCacheKey, the navigator reads the state of a mutation that was started elsewhere.
export const heldConsentMutationOptions = { fixedCacheKey: 'heldConsent' };
export const householdLinkMutationOptions = { fixedCacheKey: 'householdLink' };
