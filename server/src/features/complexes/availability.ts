import { ForbiddenError } from '../../errors.ts';
import type { FeatureKey } from './schemas.ts';
import type { Complex } from './tables.ts';

const earliestIotCompletionDate = '2021-08-01';

export function isHomeControlAvailable(complex: Complex): boolean {
  return complex.iotEnabled && complex.completedOn >= earliestIotCompletionDate;
}

export function getAvailableFeatures(complex: Complex): FeatureKey[] {
  return isHomeControlAvailable(complex) ? complex.features : [];
}

export function hasFeature(complex: Complex, featureKey: FeatureKey): boolean {
  return getAvailableFeatures(complex).includes(featureKey);
}

export function assertHomeControlAvailable(complex: Complex): void {
  if (!isHomeControlAvailable(complex)) {
    throw new ForbiddenError(
      'home_control_unavailable',
      `Complex ${complex.id} has no home IoT service`,
    );
  }
}

export function assertFeatureAvailable(
  complex: Complex,
  featureKey: FeatureKey,
): void {
  if (!hasFeature(complex, featureKey)) {
    throw new ForbiddenError(
      'feature_unavailable',
      `Complex ${complex.id} does not have feature ${featureKey}`,
    );
  }
}
