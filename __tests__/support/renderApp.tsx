import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../App';
import type { SessionState } from '../../src/store/sessionSlice';
import type { AccountName } from './accountBuilders';
import type { Fakes } from './setUpFakes';

const windowMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** A cold start with whatever the fake storage contains. */
export function renderApp({ apiServer, nativeServices }: Fakes): void {
  render(<App apiUrl={apiServer.getUrl()} nativeServices={nativeServices} />);
  // SafeAreaProvider renders no children until its native view reports the insets.
  fireEvent(screen.root, 'insetsChange', { nativeEvent: windowMetrics });
}

/** Selects English, because the app would otherwise follow the developer's system language. */
export async function renderAppWithSession(
  fakes: Fakes,
  session: Partial<SessionState>,
): Promise<void> {
  await fakes.nativeServices.storage.setItem(
    'maru.v1.session',
    JSON.stringify({ preferredLocale: 'en', ...session }),
  );
  renderApp(fakes);
}

export function renderSignedOutApp(fakes: Fakes): Promise<void> {
  return renderAppWithSession(fakes, { hasCompletedConsentScreen: true });
}

export function renderSignedInApp(
  fakes: Fakes,
  accountName: AccountName = 'head',
): Promise<void> {
  const { token } = fakes.apiServer.accountService.createSession(accountName);
  return renderAppWithSession(fakes, {
    hasCompletedConsentScreen: true,
    token,
  });
}

/** Renders the app for the household head and waits until Home shows the dashboard response. */
export async function renderDashboard(fakes: Fakes): Promise<void> {
  await renderSignedInApp(fakes);
  await screen.findByText('12°C Clear');
}

export function waitForStoredText(
  { nativeServices }: Fakes,
  text: string,
): Promise<void> {
  return waitFor(() =>
    expect(nativeServices.storage.getContents()).toContain(text),
  );
}
