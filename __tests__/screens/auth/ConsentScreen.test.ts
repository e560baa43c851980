import { screen } from '@testing-library/react-native';
import {
  buildConsentDocument,
  changeAppState,
  pressLabel,
  renderAppWithSession,
  renderSignedInApp,
  setUpFakes,
  signIn,
  signOut,
} from '../../support';

const fakes = setUpFakes();
const termsLabel = /I agree to the terms/;
const privacyLabel = /I agree to the collection/;

async function acceptConsent() {
  await pressLabel(termsLabel);
  await pressLabel(privacyLabel);
  await pressLabel('Continue');
}

beforeEach(() => {
  const { accountService } = fakes.apiServer;
  accountService.updateAccount('head', { hasCurrentConsent: false });
  accountService.updateAccount('member', { hasCurrentConsent: false });
});

describe('on a new installation', () => {
  beforeEach(() => renderAppWithSession(fakes, {}));

  it.each([
    ['terms', termsLabel],
    ['privacy', privacyLabel],
  ])(
    'disables Continue while only the %s box is checked',
    async (_name, label) => {
      await pressLabel(label);

      expect(screen.getByLabelText('Continue')).toBeDisabled();
    },
  );

  it('continues to Sign-in when both boxes are checked', async () => {
    await acceptConsent();

    expect(await screen.findByLabelText('Sign in with email')).toBeVisible();
  });

  it('unchecks a box when a newer version is published', async () => {
    await pressLabel(termsLabel);
    changeAppState('background');
    fakes.apiServer.setResponse('GET /consent', buildConsentDocument('v2'));

    changeAppState('active');
    await screen.findByText('Terms v2');

    expect(screen.getByLabelText(termsLabel)).not.toBeChecked();
  });

  it('switches the consent text to Korean', async () => {
    await pressLabel('한국어');

    expect(await screen.findByText('약관 v1')).toBeVisible();
  });

  it('records the accepted version after sign-in', async () => {
    await acceptConsent();

    await signIn('head');

    expect(await fakes.apiServer.waitForRequestBodies('POST /consent')).toEqual(
      [{ version: 'v1' }],
    );
  });

  it('asks a second account for its own consent', async () => {
    await acceptConsent();
    await signIn('head');
    await signOut();

    await signIn('member');

    expect(await screen.findByText('Please review the terms')).toBeVisible();
    expect(fakes.apiServer.getRequests('POST /consent')).toHaveLength(1);
  });
});

it('opens Home after an outdated consent is renewed', async () => {
  await renderSignedInApp(fakes);

  await acceptConsent();

  expect(await screen.findByText('Living room light off')).toBeVisible();
});
