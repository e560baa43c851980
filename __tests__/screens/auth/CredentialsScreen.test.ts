import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import testAccounts from '../../../dev/testAccounts.json';
import {
  buildErrorBody,
  buildFieldErrorBody,
  renderSignedOutApp,
  setUpFakes,
  signIn,
  submitCredentials,
} from '../../support';

const fakes = setUpFakes();
const invalidCredentials = {
  email: testAccounts.accounts.head.email,
  password: randomUUID(),
};

beforeEach(() => renderSignedOutApp(fakes));

it('keeps the email after a wrong password', async () => {
  await submitCredentials(invalidCredentials);
  await screen.findByText('The email or password is incorrect.');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    invalidCredentials.email,
  );
});

it('translates the error code of a rejected field', async () => {
  fakes.apiServer.setError(
    'POST /auth/session',
    422,
    buildFieldErrorBody('email', 'invalid_email'),
  );

  await submitCredentials({ ...invalidCredentials, email: 'head@' });

  expect(await screen.findByText('Enter a valid email address.')).toBeVisible();
});

it('rounds the retry delay of a rate limit up to minutes', async () => {
  fakes.apiServer.setError('POST /auth/session', 429, {
    ...buildErrorBody('rate_limited'),
    retryAfterSeconds: 61,
  });

  await signIn('head');

  expect(
    await screen.findByText('Too many attempts. Try again in 2 min.'),
  ).toBeVisible();
});

it('reports an unreachable server', async () => {
  fakes.apiServer.isReachable = false;

  await signIn('head');

  expect(
    await screen.findByText(
      'Can’t reach Maru. Check your connection and try again.',
    ),
  ).toBeVisible();
});
