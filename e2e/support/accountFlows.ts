import type { Page } from '@playwright/test';
import type {
  TestHousehold,
  TestUser,
} from '../../server/test/support/factories.ts';
import { waitUntil } from '../../server/test/support/waitUntil.ts';
import { getButton, getConsentCheckbox, getTextBox } from './locators.ts';
import { openScreen, pressDialogButton } from './navigation.ts';

type Credentials = Pick<TestUser, 'email' | 'password'>;

export async function acceptConsent(page: Page): Promise<void> {
  await getConsentCheckbox(page, 'terms of service').check();
  await getConsentCheckbox(page, 'personal data').check();
  await getButton(page, 'Continue').click();
}

/** Launches the app for the first time, and continues to the Sign-in screen. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await acceptConsent(page);
}

export async function submitCredentials(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await getButton(page, 'Sign in with email').click();
  await getTextBox(page, 'Email').fill(email);
  await getTextBox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Launches the app and signs in. Resolves when the socket has joined its rooms, so that no later event is lost. */
export async function signIn(page: Page, user: Credentials): Promise<void> {
  let isSocketReady = false;
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      isSocketReady ||= payload.includes('session:ready');
    }),
  );
  await launchApp(page);
  await submitCredentials(page, user);
  await waitUntil('the socket receives session:ready', () => isSocketReady);
}

export async function signOut(page: Page): Promise<void> {
  await openScreen(page, 'More', 'Sign out');
  await pressDialogButton(page, 'Sign out');
}

export async function selectComplex(
  page: Page,
  complexName: string,
): Promise<void> {
  await getTextBox(page, 'Search complexes').fill(complexName);
  await page.getByRole('radio', { name: complexName }).click();
  await getButton(page, 'Next').click();
}

export async function submitHouseholdLink(
  page: Page,
  { complex, building, unit, registrationCode }: TestHousehold,
): Promise<void> {
  await selectComplex(page, complex.name);
  await getTextBox(page, 'Building').fill(building);
  await getTextBox(page, 'Unit').fill(unit);
  await getTextBox(page, 'Registration code').fill(registrationCode);
  await getButton(page, 'Link home').click();
}
