import { screen } from '@testing-library/react-native';
import type { EnergyMonth } from '../../../../src/api';
import {
  buildEnergyMonth,
  pressLabel,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function openEnergyUsage(months: EnergyMonth[]) {
  fakes.apiServer.setResponse('GET /energy', [{ utility: 'electric', months }]);
  await renderSignedInApp(fakes);
  await pressLabel('Services');
  await pressLabel('Energy Usage');
}

it.each([
  ['a missing reading', 'gap', null],
  ['a reading of zero', '0', { amount: 0, unit: 'kWh' }],
  ['a reading in another unit', 'gap', { amount: 0.3, unit: 'MWh' }],
])('charts %s as %s', async (_description, expectedValue, reading) => {
  await openEnergyUsage([
    buildEnergyMonth('2024-02', { reading }),
    buildEnergyMonth('2024-03'),
  ]);

  expect(
    await screen.findByLabelText(/^February 2024/),
  ).toHaveAccessibilityValue({ text: expectedValue });
});

it('shows an empty state if no month has a reading', async () => {
  await openEnergyUsage([buildEnergyMonth('2024-03', { reading: null })]);

  expect(await screen.findByText('No readings yet')).toBeVisible();
});

describe('with a complete and a partial month', () => {
  beforeEach(() =>
    openEnergyUsage([
      buildEnergyMonth('2024-02', {
        previousMonth: {
          reading: { amount: 250, unit: 'kWh' },
          changePercent: 20,
        },
        previousYear: {
          reading: { amount: 400, unit: 'kWh' },
          changePercent: -25,
        },
      }),
      buildEnergyMonth('2024-03', { isPartial: true }),
    ]),
  );

  it('marks the current month as partial', async () => {
    expect(await screen.findByText('This month isn’t over yet')).toBeVisible();
  });

  it('does not mark a selected earlier month as partial', async () => {
    await pressLabel('February 2024 300 kWh');

    expect(
      screen.queryByText('This month isn’t over yet'),
    ).not.toBeOnTheScreen();
  });

  it('compares the selected month with the month and the year before', async () => {
    await pressLabel('February 2024 300 kWh');

    expect(screen.getByText('Up 20%')).toBeVisible();
    expect(screen.getByText('Down 25%')).toBeVisible();
  });
});
