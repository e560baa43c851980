import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import testAccounts from '../../dev/testAccounts.json';
import type { Credentials } from '../../src/api';
import type { AccountName } from './accountBuilders';

/** A press on a disabled element is ignored without an error, so this waits until it is enabled. */
async function pressElement(
  getElement: () => typeof screen.root,
): Promise<void> {
  await waitFor(() => expect(getElement()).toBeEnabled());
  fireEvent.press(getElement());
}

export function pressText(text: string | RegExp): Promise<void> {
  return pressElement(() => screen.getByText(text));
}

export function pressLabel(label: string | RegExp): Promise<void> {
  return pressElement(() => screen.getByLabelText(label));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials({
  email,
  password,
}: Credentials): Promise<void> {
  await pressLabel('Sign in with email');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressLabel('Sign in');
}

export function signIn(accountName: AccountName): Promise<void> {
  return submitCredentials(testAccounts.accounts[accountName]);
}

export async function signOut(): Promise<void> {
  await pressLabel('More');
  await pressLabel('Sign out');
  await screen.findByLabelText('Sign in with email');
}

/** React Native's Jest preset replaces AppState with a mock that only records its listeners. */
export function changeAppState(state: AppStateStatus): void {
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener)
      .mock.calls) {
      if (eventName === 'change') {
        listener(state);
      }
    }
  });
}
