import { screen } from '@testing-library/react-native';
import {
  buildErrorBody,
  buildFieldErrorBody,
  fillField,
  pressLabel,
  pressText,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

/** Returns the label of the field that precedes the error message on screen. */
async function findLabelOfInvalidField(errorMessage: string) {
  await screen.findByText(errorMessage);
  const texts = screen
    .getAllByText(
      new RegExp(
        `^(Plate number|Date|From|Until|${errorMessage}|Check what you entered.)$`,
      ),
    )
    .map(element => element.props.children);
  return texts[texts.indexOf(errorMessage) - 1];
}

beforeEach(async () => {
  fakes.apiServer.setResponse('GET /visitor-cars', {
    today: '2024-03-04',
    activeReservations: [],
    recentPlates: ['34나5678'],
  });
  await renderSignedInApp(fakes);
  await pressLabel('Services');
  await pressLabel('Visitor Vehicle');
  await pressLabel('New reservation');
});

it.each([
  [
    'invalid_plate',
    'Plate number',
    'plate',
    'Enter a plate like 12가3456 or 123가4567.',
  ],
  ['date_in_past', 'Date', 'date', 'This date has already passed.'],
  [
    'hours_reversed',
    'Until',
    'toHour',
    'The end must be later than the start.',
  ],
] as const)(
  'shows %s at the field "%s"',
  async (errorCode, expectedLabel, path, errorMessage) => {
    fakes.apiServer.setError(
      'POST /visitor-cars',
      422,
      buildFieldErrorBody(path, errorCode),
    );

    await pressLabel('Reserve');

    expect(await findLabelOfInvalidField(errorMessage)).toBe(expectedLabel);
  },
);

it('shows the reservation limit and keeps the typed plate', async () => {
  fakes.apiServer.setError(
    'POST /visitor-cars',
    409,
    buildErrorBody('reservation_limit_reached'),
  );
  await fillField('Plate number', '12가 3456');

  await pressLabel('Reserve');

  expect(
    await screen.findByText(/limit of 3 active reservations/),
  ).toBeVisible();
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('12가 3456');
});

it('fills in a recent plate with one tap', async () => {
  await pressText('34나5678');

  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('34나5678');
});
