import type { Page } from '@playwright/test';
import { createPost } from '../server/test/support/communityFactories.ts';
import {
  sampleReports,
  sendReport,
} from '../server/test/support/serviceRequests.ts';
import { signIn, signOut, submitCredentials } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  getSwitch,
  getText,
} from './support/locators.ts';
import { openScreen } from './support/navigation.ts';
import { readStorage, waitForStoredText } from './support/storage.ts';

/** Unlike setOffline, this lets the page load, as an installed app does. */
async function blockApiConnections(page: Page): Promise<void> {
  await page.route('/api/**', route => route.abort());
  await page.routeWebSocket(/\/api\//, socket => socket.close());
}

test.beforeEach(async ({ page, resident }) => {
  await signIn(page, resident);
  await expect(getButton(page, 'Living room light off')).toBeVisible();
});

test(
  'shows a banner and read-only device tiles without a network',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await context.setOffline(true);

    await expect(getAlert(page, 'You’re offline')).toBeVisible();
    await expect(getSwitch(page, 'Living room light')).toBeDisabled();
    await getButton(page, 'Heating 22°C').click();
    await expect(getRadio(page, 'Off')).toBeDisabled();
    await expect(getButton(page, 'Increase Target temperature')).toBeDisabled();
  },
);

test('opens the cached dashboard on a cold start with the API unreachable', async ({
  page,
}) => {
  await waitForStoredText(page, 'Living room light');
  await blockApiConnections(page);

  await page.reload();

  await expect(getAlert(page, 'Can’t reach Maru')).toBeVisible();
  await expect(getButton(page, 'Heating 22°C')).toBeVisible();
  await expect(getSwitch(page, 'Living room light')).toBeDisabled();
});

test('keeps the cached feed readable and disables its write controls', async ({
  page,
  context,
  otherResident,
}) => {
  const post = await createPost(otherResident);
  await openScreen(page, 'Community');
  await expect(getButton(page, post.text)).toBeVisible();

  await context.setOffline(true);

  await expect(getButton(page, 'Write a post')).toBeDisabled();
  await expect(getCheckbox(page, '0 likes')).toBeDisabled();
  await expect(getButton(page, post.text)).toBeVisible();
});

test('refetches a missed change after a reconnect', async ({
  page,
  context,
  resident: { gateway, household },
}) => {
  await context.setOffline(true);
  await expect(getAlert(page, 'You’re offline')).toBeVisible();
  await gateway.simulateWallpadChange(household, 'livingLight', {
    power: true,
  });
  await expect(getButton(page, 'Living room light off')).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, 'Living room light on')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('shows a second account nothing from the cache of the first', async ({
  page,
  resident,
  otherResident,
}) => {
  await sendReport(resident, sampleReports.parcel);
  await expect(getButton(page, 'Parcels waiting 1')).toBeVisible();
  await waitForStoredText(page, resident.email);
  await signOut(page);
  // Without a response, the dashboard could only come from the cache.
  await page.route('/api/dashboard', route => route.abort());

  await submitCredentials(page, otherResident);

  await expect(getHeading(page, 'Hello, Jun')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getText(page, /Parcels waiting|Living room/)).toHaveCount(0);
  await waitForStoredText(page, otherResident.email);
  const storedText = await readStorage(page);
  expect(storedText).not.toContain(resident.email);
  expect(storedText).not.toContain(resident.deviceIds.livingLight);
});
