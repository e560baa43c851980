import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fetchDashboard, fetchDevice } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { propertyOptions } from './propertyOptions.ts';

const environment = useTestEnvironment();

/** Generates values in observation order, and a delivery order that has each index twice. */
function createDeliveryArbitrary(valueArbitrary) {
  return fc
    .array(valueArbitrary, { minLength: 2, maxLength: 5 })
    .chain(values => {
      const indexes = [...values.keys(), ...values.keys()];
      return fc.tuple(
        fc.constant(values),
        fc.shuffledSubarray(indexes, { minLength: indexes.length }),
      );
    });
}

it.each([
  {
    subject: 'device state',
    valueArbitrary: fc.record({ power: fc.boolean(), brightness: fc.nat(100) }),
    buildFields: state => ({
      type: 'deviceState',
      externalId: 'livingLight',
      state,
    }),
    fetchValue: async resident =>
      (await fetchDevice(resident, 'livingLight')).state,
  },
  {
    subject: 'online status',
    valueArbitrary: fc.boolean(),
    // A state report implies that the device is online.
    buildFields: online => ({
      externalId: 'gasValve',
      ...(online
        ? { type: 'deviceState', state: { locked: true } }
        : { type: 'deviceOnline', online }),
    }),
    fetchValue: async resident =>
      (await fetchDevice(resident, 'gasValve')).online,
  },
  {
    subject: 'device inventory',
    valueArbitrary: fc.boolean(),
    buildFields: (isInstalled, { gateway, household }) => ({
      ...gateway.getDevice(household, 'heating'),
      type: isInstalled ? 'deviceAdded' : 'deviceRemoved',
    }),
    fetchValue: async resident =>
      (await fetchDevice(resident, 'heating')) !== undefined,
  },
  {
    subject: 'security mode',
    valueArbitrary: fc.constantFrom('off', 'away', 'night'),
    buildFields: mode => ({ type: 'securityMode', mode }),
    fetchValue: async resident =>
      (await fetchDashboard(resident)).security.mode,
  },
  {
    subject: 'energy reading',
    valueArbitrary: fc.nat(1000),
    buildFields: amount => ({
      type: 'energyReading',
      month: '2030-03',
      utility: 'electric',
      amount,
      amountUnit: 'kWh',
    }),
    fetchValue: async resident => {
      const { body } = await resident.apiClient.get('/energy');
      return body
        .find(({ utility }) => utility === 'electric')
        .months.find(({ month }) => month === '2030-03').reading.amount;
    },
  },
])(
  'keeps the latest $subject when reports are reordered and repeated',
  async ({ valueArbitrary, buildFields, fetchValue }) => {
    const resident = await createResident(environment);
    const { gateway, household } = resident;

    await fc.assert(
      fc.asyncProperty(
        createDeliveryArbitrary(valueArbitrary),
        async ([values, deliveryOrder]) => {
          const reports = values.map(value =>
            gateway.buildReport(household, buildFields(value, resident)),
          );

          await gateway.sendReports(deliveryOrder.map(index => reports[index]));

          expect(await fetchValue(resident)).toEqual(values.at(-1));
        },
      ),
      { ...propertyOptions, numRuns: 25 },
    );
  },
  120_000,
);
