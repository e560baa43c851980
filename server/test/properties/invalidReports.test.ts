import { beforeEach, expect, it } from 'vitest';
import { gatewayReportSchema } from '../../src/features/gatewayReports/schemas.ts';
import { buildImage } from '../support/communityFactories.ts';
import { createResident } from '../support/factories.ts';
import { bedroom } from '../support/gatewayDevices.ts';
import { sendRawBatch } from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { getInvalidStrings } from './invalidValues.ts';
import {
  applyMutation,
  describeMutation,
  listJsonMutations,
} from './mutations.ts';

const environment = useTestEnvironment();

const commandId = '0195a7c0-0000-7000-8000-000000000001';
const parcelFields = {
  type: 'parcel',
  parcelId: 'parcel-1',
  locker: 'A-12',
  carrier: 'CJ대한통운',
};
const validReportFields = [
  {
    type: 'deviceState',
    externalId: 'livingLight',
    state: { power: true, brightness: 50 },
    commandId,
  },
  { type: 'deviceOnline', externalId: 'livingLight', online: false },
  {
    type: 'deviceAdded',
    externalId: 'bedroomAirConditioner',
    driver: 'airConditioner',
    ...bedroom,
    name: '에어컨',
    englishName: 'Air conditioner',
    capabilities: [
      { key: 'power' },
      { key: 'targetTemperature', min: 20, max: 28, step: 1 },
      { key: 'mode', values: ['cool'] },
    ],
    state: { power: true, targetTemperature: 22, mode: 'cool' },
    online: true,
  },
  { type: 'deviceRemoved', externalId: 'livingLight' },
  parcelFields,
  { type: 'parcelCollected', parcelId: 'parcel-1' },
  {
    type: 'visitor',
    location: 'lobby',
    imageBase64: (await buildImage().jpeg().toBuffer()).toString('base64'),
  },
  { type: 'vehicleEntry', plate: '12가3456' },
  { type: 'emergency', kind: 'fire', room: '주방' },
  { type: 'securityMode', mode: 'away', commandId },
  {
    type: 'elevatorStatus',
    status: 'moving',
    currentFloor: 3,
    direction: 'up',
  },
  {
    type: 'energyReading',
    month: '2030-02',
    utility: 'gas',
    amount: 12.5,
    amountUnit: 'm³',
  },
];
const readPaths = [
  '/dashboard',
  '/control-logs',
  '/energy',
  ...['parcel', 'visitor', 'vehicleEntry', 'emergency'].map(
    type => `/events?type=${type}`,
  ),
];

let apiClient, gateway, household;

beforeEach(async () => {
  ({ apiClient, gateway, household } = await createResident(environment));
});

it('has a valid report of each type', async () => {
  const { body } = await gateway.sendReports(
    validReportFields.map(fields => gateway.buildReport(household, fields)),
  );

  expect(body).toEqual({
    acceptedCount: gatewayReportSchema.options.length,
    rejected: [],
  });
});

it.each(validReportFields)(
  'causes no server error, then or on a later read, when one field of $type is invalid',
  async fields => {
    await gateway.sendReport(household, parcelFields);
    await apiClient.post('/elevator-calls');
    const buildReport = () => gateway.buildReport(household, fields);

    for (const mutation of listJsonMutations(buildReport())) {
      const { body } = await gateway.sendReports([
        applyMutation(buildReport(), mutation),
      ]);

      expect
        .soft(body.rejected[0]?.code, describeMutation(mutation))
        .not.toBe('internal_error');
      for (const path of body.acceptedCount === 1 ? readPaths : []) {
        const response = await apiClient.get(path);
        expect
          .soft(response.status, `${path} after ${describeMutation(mutation)}`)
          .toBe(200);
      }
    }
  },
  120_000,
);

it.each([
  ['truncated JSON', '{"reports":'],
  ['null', 'null'],
  ['no reports array', '{"reports":{}}'],
  ['501 reports', JSON.stringify({ reports: Array(501).fill({}) })],
  ['deeply nested arrays', '['.repeat(40_000) + ']'.repeat(40_000)],
])('rejects a signed body with %s', async (_description, body) => {
  expect((await sendRawBatch(household.complex, body)).status).toBeOneOf([
    400, 422,
  ]);
});

it('returns 413 for a signed body over 16 MB', async () => {
  expect(
    (await sendRawBatch(household.complex, ' '.repeat(16 * 1024 * 1024 + 1)))
      .status,
  ).toBe(413);
});

it.each(['webhook-id', 'webhook-timestamp', 'webhook-signature'])(
  'returns 401 for each invalid %s header',
  async headerName => {
    for (const text of [
      'v1,',
      'v1,=',
      ...getInvalidStrings(headerName, 'v1,'),
    ]) {
      const response = await sendRawBatch(
        household.complex,
        '{"reports":[]}',
      ).set(headerName, encodeURI(text.toWellFormed()));

      expect(response.status).toBe(401);
    }
  },
);

it('rejects each invalid complexId', async () => {
  for (const text of getInvalidStrings('complexId', household.complexId)) {
    const { status } = await gateway.sendReports([], {
      complexId: encodeURIComponent(text.toWellFormed()),
    });

    expect(status).toBeOneOf([401, 404, 422]);
  }
});
