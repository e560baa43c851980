import { expect, it } from 'vitest';
import { createResident } from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { sampleReports, sendReport } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function reportReadings(readings) {
  const resident = await createResident(environment);
  for (const reading of readings) {
    await sendReport(resident, { ...sampleReports.energyReading, ...reading });
  }
  return fetchBody(resident, '/energy');
}

it('lists only the utilities that have readings, with their units', async () => {
  const usages = await reportReadings([
    { utility: 'water', amount: 12.5, amountUnit: 'm³' },
  ]);

  expect(usages.map(({ utility }) => utility)).toEqual(['water']);
  expect(usages[0].months.at(-1).reading).toEqual({ amount: 12.5, unit: 'm³' });
});

it('distinguishes a missing month from a reading of 0', async () => {
  const [{ months }] = await reportReadings([{ month: '2029-04', amount: 0 }]);

  expect(months.slice(0, 2)).toMatchObject([
    { month: '2029-04', reading: { amount: 0 } },
    { month: '2029-05', reading: null },
  ]);
});

it('marks as partial only the current month in the time zone of the complex', async () => {
  environment.clock.setTime('2030-03-31T15:00:00Z');

  const [{ months }] = await reportReadings([{ month: '2030-03' }]);

  expect(months.filter(({ isPartial }) => isPartial)).toMatchObject([
    { month: '2030-04' },
  ]);
});

it('keeps the latest observation of a month', async () => {
  const [{ months }] = await reportReadings([
    { amount: 100 },
    { amount: 120 },
    { amount: 90, observedAt: '2030-03-05T00:00:00Z' },
  ]);

  expect(months.at(-1).reading.amount).toBe(120);
});

it('compares the oldest month with the month before and the year before', async () => {
  const [{ months }] = await reportReadings([
    { month: '2029-04', amount: 300 },
    { month: '2029-03', amount: 250 },
    { month: '2028-04', amount: 400 },
  ]);

  expect(months[0]).toMatchObject({
    previousMonth: { changePercent: 20 },
    previousYear: { changePercent: -25 },
  });
});

it.each([
  { amount: 0 },
  { amount: 1e-15 },
  { amount: Number.MIN_VALUE },
  { amountUnit: 'MWh' },
  { utility: 'gas' },
])(
  'gives no percentage for an earlier reading with %j',
  async earlierReading => {
    const [{ months }] = await reportReadings([
      { month: '2030-03' },
      { month: '2030-02', ...earlierReading },
    ]);

    expect(months.at(-1).previousMonth.changePercent).toBeNull();
  },
);

it('announces a reading live', async () => {
  const resident = await createResident(environment);
  const socket = await connectSocket(environment, resident);

  await sendReport(resident, sampleReports.energyReading);

  expect(await socket.waitForEvent('energy:changed')).toEqual({});
});
