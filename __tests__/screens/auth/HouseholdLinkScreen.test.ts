import { screen } from '@testing-library/react-native';
import {
  buildAccounts,
  buildErrorBody,
  fillField,
  pressLabel,
  pressText,
  renderSignedOutApp,
  setUpFakes,
  signIn,
  type AccountName,
} from '../../support';

const fakes = setUpFakes();

/** The link succeeds with the complex and the membership of the named account. */
function setLinkResponse(accountName: AccountName) {
  const accounts = buildAccounts();
  const { complex, membership } = accounts[accountName];
  fakes.apiServer.setResponse('POST /households/link', {
    ...accounts.unlinked,
    complex,
    membership,
  });
}

async function submitLinkForm(registrationCode = '012345') {
  await fillField('Building', '101동');
  await fillField('Unit', '1203');
  await fillField('Registration code', registrationCode);
  await pressLabel('Link home');
}

beforeEach(async () => {
  fakes.apiServer.setResponse('GET /complexes', [
    {
      id: 'complex',
      name: 'Riverside',
      address: 'Seoul',
      homeControlAvailable: true,
    },
  ]);
  await renderSignedOutApp(fakes);
  await signIn('unlinked');
  await pressText('Riverside');
  await pressLabel('Next');
});

it('sends the typed address and the digits of a pasted code', async () => {
  setLinkResponse('head');

  await submitLinkForm('０１２ ３４５');

  expect(
    await fakes.apiServer.waitForRequestBodies('POST /households/link'),
  ).toEqual([
    {
      complexId: 'complex',
      building: '101동',
      unit: '1203',
      registrationCode: '012345',
    },
  ]);
});

it('shows a 422 in the form and keeps the code', async () => {
  fakes.apiServer.setError(
    'POST /households/link',
    422,
    buildErrorBody('invalid_registration_code'),
  );

  await submitLinkForm('999999');

  expect(
    await screen.findByText(/This code is wrong or no longer valid/),
  ).toBeVisible();
  expect(screen.getByLabelText('Registration code')).toHaveDisplayValue(
    '999999',
  );
});

it.each([
  ['head', 'Living room light off'],
  ['pending', 'Waiting for household approval'],
  ['communityOnly', 'Home control unavailable in this complex'],
] as const)(
  'follows a link as %s with "%s"',
  async (accountName, expectedText) => {
    setLinkResponse(accountName);

    await submitLinkForm();

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);
