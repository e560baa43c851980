import { screen, waitFor } from '@testing-library/react-native';
import testAccounts from '../../dev/testAccounts.json';
import {
  buildComplex,
  buildErrorBody,
  buildMembership,
  changeAppState,
  fillField,
  pressLabel,
  pressText,
  renderDashboard,
  setUpFakes,
  signIn,
  signOut,
  waitForStoredText,
} from '../support';

const fakes = setUpFakes();
const { head, member } = testAccounts.accounts;

function waitForErasedText(text: string) {
  return waitFor(() =>
    expect(fakes.nativeServices.storage.getContents()).not.toContain(text),
  );
}

function removeMembership() {
  fakes.apiServer.accountService.updateAccount('head', {
    complex: null,
    membership: null,
  });
  fakes.apiServer.setError(
    'GET /dashboard',
    403,
    buildErrorBody('membership_required'),
  );
}

async function revokeSession() {
  changeAppState('background');
  fakes.apiServer.accountService.revokeSessions();
  changeAppState('active');
  await screen.findByLabelText('Sign in with email');
}

beforeEach(async () => {
  await renderDashboard(fakes);
  await waitForStoredText(fakes, 'Living room light');
});

describe('sign-out', () => {
  it('erases the stored cache', async () => {
    await signOut();

    await waitForErasedText('Living room light');
    await waitForErasedText(head.email);
  });

  it('revokes the session on the server', async () => {
    await signOut();

    expect(fakes.apiServer.getRequests('DELETE /auth/session')).toHaveLength(1);
  });

  it('closes the socket', async () => {
    const socket = await fakes.socketServer.waitForConnection();

    await signOut();

    await waitFor(() => expect(socket.connected).toBe(false));
  });

  it('erases the stored token without a network', async () => {
    fakes.nativeServices.setNetworkConnected(false);

    await signOut();

    await waitForStoredText(fakes, '"token":null');
  });
});

describe('a 401', () => {
  it('erases the stored cache', async () => {
    await revokeSession();

    await waitForErasedText('Living room light');
    await waitForErasedText(head.email);
  });
});

describe('removal from the household', () => {
  it('erases the stored cache when the server disconnects the socket', async () => {
    const socket = await fakes.socketServer.waitForConnection();
    removeMembership();

    socket.disconnect();

    await waitForErasedText('Living room light');
  });

  it('erases the stored cache when a request is rejected with 403', async () => {
    removeMembership();
    fakes.apiServer.setError(
      'GET /automations',
      403,
      buildErrorBody('membership_required'),
    );

    await pressLabel('Automations');

    await waitForErasedText('Living room light');
  });

  it('replaces an open household screen with the complex search', async () => {
    await pressText('Living room light off');
    await screen.findByText('Recent history');
    removeMembership();

    await fakes.socketServer.emitEvent('members:changed', {});

    expect(await screen.findByText('Find your complex')).toBeVisible();
  });

  it('still applies a later account change', async () => {
    const { apiServer, socketServer } = fakes;
    removeMembership();
    await socketServer.emitEvent('members:changed', {});
    await screen.findByText('Find your complex');
    apiServer.accountService.updateAccount('head', {
      complex: buildComplex(),
      isManager: true,
    });

    await socketServer.emitEvent('members:changed', {});

    expect(await screen.findByText('No posts yet')).toBeVisible();
  });
});

describe('a second account on the same client', () => {
  /** The dashboard request stays pending, so any device on Home would come from the first account. */
  async function signInToOtherHousehold() {
    fakes.apiServer.accountService.updateAccount('member', {
      membership: buildMembership({ unit: '501' }),
    });
    fakes.apiServer.deferResponse('GET /dashboard');
    await signIn('member');
    await screen.findByText(`Hello, ${member.displayName}`);
  }

  it('sees nothing of the first on screen', async () => {
    await signOut();

    await signInToOtherHousehold();

    expect(screen.root).not.toHaveTextContent(/Living room light|Unit 1203/);
  });

  it('finds nothing of the first in storage', async () => {
    await signOut();

    await signInToOtherHousehold();
    await waitForStoredText(fakes, member.email);

    const storedText = fakes.nativeServices.storage.getContents();
    expect(storedText).not.toContain('Living room light');
    expect(storedText).not.toContain(head.email);
  });

  it("is not replaced by a late response to the first account's write", async () => {
    const { apiServer } = fakes;
    apiServer.setResponse(
      'PATCH /me',
      apiServer.accountService.getAccount('head'),
    );
    const sendLateResponse = apiServer.deferResponse('PATCH /me');
    await pressLabel('More');
    await pressText('Display name');
    await fillField('Display name', 'Renamed');
    await pressLabel('Save');
    await apiServer.waitForRequestBodies('PATCH /me');
    await revokeSession();
    await signInToOtherHousehold();

    sendLateResponse();
    // The feed request starts after the late response was sent, so it completes later.
    await pressLabel('Community');
    await screen.findByText('No posts yet');
    await pressLabel('More');

    expect(await screen.findByText(/@/)).toHaveTextContent(member.email);
  });
});
