import { expect, it } from 'vitest';
import { createResidentInComplex } from '../support/householdRequests.ts';
import { sampleReports, sendBatch } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const featureKeys = [
  'security',
  'elevator',
  'visitorCar',
  'parcel',
  'visitorImage',
  'energy',
  'vehicleEntry',
  'emergency',
];

const createResidentWithoutFeature = featureKey =>
  createResidentInComplex(environment, {
    features: featureKeys.filter(key => key !== featureKey),
  });

it.each([
  ['security', 'put', '/security-mode'],
  ['elevator', 'post', '/elevator-calls'],
  ['visitorCar', 'get', '/visitor-cars'],
  ['visitorCar', 'post', '/visitor-cars'],
  ['energy', 'get', '/energy'],
  ['parcel', 'get', '/events?type=parcel'],
  ['visitorImage', 'get', '/events?type=visitor'],
  ['vehicleEntry', 'get', '/events?type=vehicleEntry'],
  ['emergency', 'get', '/events?type=emergency'],
])('without %s, %s %s is unavailable', async (featureKey, method, path) => {
  const { apiClient } = await createResidentWithoutFeature(featureKey);

  expect((await apiClient[method](path)).body.code).toBe('feature_unavailable');
});

it.each([
  ['security', 'securityMode'],
  ['elevator', 'elevatorStatus'],
  ['energy', 'energyReading'],
  ['parcel', 'parcel'],
  ['parcel', 'parcelCollected'],
  ['visitorImage', 'visitor'],
  ['vehicleEntry', 'vehicleEntry'],
  ['emergency', 'emergency'],
])('without %s, a report of type %s is rejected', async (featureKey, type) => {
  const { body } = await sendBatch(
    await createResidentWithoutFeature(featureKey),
    [sampleReports[type]],
  );

  expect(body.rejected).toMatchObject([{ code: 'feature_unavailable' }]);
});
