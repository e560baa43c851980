import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { generateEmail } from '../server/test/support/accountRequests.ts';
import {
  createComplex,
  createHousehold,
  createUser,
} from '../server/test/support/factories.ts';
import type { TestEnvironment } from '../server/test/support/TestEnvironment.ts';
import {
  acceptConsent,
  launchApp,
  signIn,
  signOut,
  submitCredentials,
  submitHouseholdLink,
} from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getConsentCheckbox,
  getHeading,
  getRadio,
  getTab,
  getText,
  getTextBox,
} from './support/locators.ts';
import { closeScreen, openScreen } from './support/navigation.ts';
import { waitForStoredText } from './support/storage.ts';

async function enterMailedCode(
  page: Page,
  { mailer }: TestEnvironment,
  email: string,
): Promise<void> {
  await getTextBox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  await getTextBox(page, 'Verification code').fill(
    mailer.getVerificationCode(email),
  );
}

test(
  'enables Continue only when both consent boxes are checked',
  { tag: '@acceptance' },
  async ({ page }) => {
    await page.goto('/');

    await getConsentCheckbox(page, 'terms of service').check();
    await expect(getButton(page, 'Continue')).toBeDisabled();

    await getConsentCheckbox(page, 'personal data').check();
    await expect(getButton(page, 'Continue')).toBeEnabled();
  },
);

test(
  'makes the first user of a registration code the head, with the devices of the gateway',
  { tag: '@acceptance' },
  async ({ page, environment }) => {
    const household = await createHousehold(environment);
    await signIn(page, await createUser(environment));

    await submitHouseholdLink(page, household);

    await expect(getButton(page, 'Living room light off')).toBeVisible();
    await expect(getButton(page, 'Heating 22°C')).toBeVisible();
    await openScreen(page, 'More');
    await expect(getText(page, 'Head')).toBeVisible();
  },
);

test(
  'offers only the community in a complex completed in 2020',
  { tag: '@acceptance' },
  async ({ page, environment }) => {
    const complex = await createComplex(environment, {
      completedOn: '2020-06-01',
    });
    const household = await createHousehold(environment, { complex });
    await signIn(page, await createUser(environment));

    await submitHouseholdLink(page, household);
    await getButton(page, 'Go to Community').click();
    await getButton(page, 'Write a post').click();
    await getTextBox(page, 'Text').fill('We moved in today');
    await getButton(page, 'Post').click();

    await expect(getButton(page, 'We moved in today')).toBeVisible();
    await expect(
      getText(page, 'Home control unavailable in this complex'),
    ).toBeVisible();
    await expect(getTab(page, /Home|Automations|Services/)).toHaveCount(0);
  },
);

test('rejects a wrong registration code in the form', async ({
  page,
  environment,
}) => {
  const household = await createHousehold(environment);
  await signIn(page, await createUser(environment));

  await submitHouseholdLink(page, { ...household, registrationCode: '000000' });

  await expect(
    getAlert(page, 'This code is wrong or no longer valid.'),
  ).toBeVisible();
  await expect(getTextBox(page, 'Unit')).toHaveValue('1201');
});

test('signs up with a mailed verification code', async ({
  page,
  environment,
}) => {
  const email = generateEmail();
  await launchApp(page);

  await getButton(page, 'Create account').click();
  await enterMailedCode(page, environment, email);
  await getTextBox(page, 'Display name').fill('Seoyeon');
  await getTextBox(page, 'Password').fill(randomUUID());
  await getButton(page, 'Create account').click();

  await expect(getHeading(page, 'Find your complex')).toBeVisible();
});

test('resets the password with a mailed verification code', async ({
  page,
  environment,
  resident,
}) => {
  const password = randomUUID();
  await launchApp(page);

  await getButton(page, 'Sign in with email').click();
  await getButton(page, 'Forgot your password?').click();
  await enterMailedCode(page, environment, resident.email);
  await getTextBox(page, 'New password').fill(password);
  await getButton(page, 'Reset password').click();
  await signOut(page);
  await submitCredentials(page, { email: resident.email, password });

  await expect(getHeading(page, 'Hello, Mina')).toBeVisible();
});

test('returns to Sign-in after a 401 for an expired session', async ({
  page,
  resident,
  setTime,
}) => {
  await signIn(page, resident);
  await waitForStoredText(page, 'Living room light');
  await page.goto('about:blank');

  await setTime('2030-07-01T10:00:00+09:00');
  await Promise.all([
    page.waitForResponse(response => response.status() === 401),
    page.goto('/'),
  ]);

  await expect(getButton(page, 'Sign in with email')).toBeVisible();
});

test('requires consent again when the consent version rises', async ({
  page,
  environment,
  resident,
}) => {
  await signIn(page, resident);
  await waitForStoredText(page, 'Living room light');

  await environment.publishConsentVersion();
  await page.reload();

  await expect(getHeading(page, 'Please review the terms')).toBeVisible();
  await acceptConsent(page);
  await expect(getHeading(page, 'Hello, Mina')).toBeVisible();
});

test('translates the app and the device names into the selected language', async ({
  page,
  resident,
}) => {
  await signIn(page, resident);

  await openScreen(page, 'More', /^Language/);
  await getRadio(page, '한국어').click();
  await closeScreen(page);
  await getTab(page, '홈').click();

  await expect(getButton(page, '거실 조명 꺼짐')).toBeVisible();
});
