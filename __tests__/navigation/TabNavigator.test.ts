import { screen } from '@testing-library/react-native';
import { buildMembership, renderSignedInApp, setUpFakes } from '../support';

const fakes = setUpFakes();

it.each([
  ['head', ['Home', 'Automations', 'Services', 'Community', 'More']],
  ['pending', ['Community', 'More']],
  ['communityOnly', ['Community', 'More']],
  ['manager', ['Community', 'More']],
] as const)(
  'gives the %s account the tabs %j',
  async (accountName, expectedLabels) => {
    await renderSignedInApp(fakes, accountName);

    const tabs = await screen.findAllByLabelText(
      /^(Home|Automations|Services|Community|More)$/,
    );

    expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  },
);

it('shows "Home control unavailable in this complex" without home IoT', async () => {
  await renderSignedInApp(fakes, 'communityOnly');

  expect(
    await screen.findByText('Home control unavailable in this complex'),
  ).toBeVisible();
});

describe('a pending member', () => {
  beforeEach(async () => {
    await renderSignedInApp(fakes, 'pending');
    await screen.findByText('No posts yet');
  });

  it('sees "Waiting for household approval"', () => {
    expect(screen.getByText('Waiting for household approval')).toBeVisible();
  });

  it('cannot open the post editor', () => {
    expect(screen.queryByLabelText('Write a post')).not.toBeOnTheScreen();
  });

  it('gets the Home tab on approval, without a restart', async () => {
    fakes.apiServer.accountService.updateAccount('pending', {
      membership: buildMembership({ role: 'member', status: 'active' }),
    });

    await fakes.socketServer.emitEvent('members:changed', {});

    expect(await screen.findByText('Living room light off')).toBeVisible();
  });
});
