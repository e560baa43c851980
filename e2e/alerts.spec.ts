import type { Page } from '@playwright/test';
import { getSuccessBody } from '../server/test/support/apiClient.ts';
import type { TestResident } from '../server/test/support/factories.ts';
import {
  publishNotice,
  sampleReports,
  sendReport,
} from '../server/test/support/serviceRequests.ts';
import type { TestEnvironment } from '../server/test/support/TestEnvironment.ts';
import { signIn } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  getText,
} from './support/locators.ts';
import { closeScreen, openScreen } from './support/navigation.ts';
import { waitForStoredText } from './support/storage.ts';

/** Socket events arrive in order, so every earlier push precedes this device state. */
async function waitForPushDelivery(
  page: Page,
  environment: TestEnvironment,
  resident: TestResident,
): Promise<void> {
  await environment.waitForJobs();
  await sendReport(resident, sampleReports.deviceState);
  await expect(getButton(page, 'Ventilation high')).toBeVisible();
}

test('opens a notice from its push banner', async ({
  page,
  resident,
  manager,
}) => {
  await signIn(page, resident);
  await getSuccessBody(
    publishNotice(manager, { title: 'Water outage', body: 'Until noon' }),
  );

  await getButton(page, /Water outage/).click();

  await expect(getHeading(page, 'Notice')).toBeVisible();
  await expect(getText(page, 'Until noon')).toBeVisible();
});

test('clears the unread badge when the notice is read', async ({
  page,
  environment,
  resident,
  manager,
}) => {
  await getSuccessBody(publishNotice(manager, { title: 'Water outage' }));
  await environment.waitForJobs();
  await signIn(page, resident);

  await openScreen(page, 'Home', 'Notices, 1 unread', /^Water outage/);
  await expect(getText(page, '물탱크를 청소합니다.')).toBeVisible();
  await closeScreen(page);
  await closeScreen(page);

  await expect(getButton(page, 'Notices')).toBeVisible();
});

test('keeps an emergency on screen across launches until it is acknowledged', async ({
  page,
  resident,
}) => {
  const emergencyAlert = getAlert(page, 'Fire detected');
  await signIn(page, resident);
  await sendReport(resident, sampleReports.emergency);
  await expect(emergencyAlert).toBeVisible();
  await waitForStoredText(page, '"fire"');

  await page.reload();
  await expect(emergencyAlert).toBeVisible();

  await getButton(page, 'Acknowledge').click();
  await expect(emergencyAlert).toBeHidden();
  await page.reload();
  await openScreen(page, 'Services', 'Emergency History');
  await expect(getText(page, '10:00 · Acknowledged')).toBeVisible();
  await expect(emergencyAlert).toBeHidden();
});

test('names the room of an emergency in the app language', async ({
  page,
  resident,
}) => {
  await signIn(page, resident);

  await sendReport(resident, {
    type: 'emergency',
    kind: 'fire',
    room: '주방',
    englishRoom: 'Kitchen',
  });

  await expect(getAlert(page, 'Kitchen · Today 10:00')).toBeVisible();
});

test('shows no push banner over the banner of the same emergency', async ({
  page,
  environment,
  resident,
}) => {
  await signIn(page, resident);

  await sendReport(resident, sampleReports.emergency);
  await expect(getAlert(page, 'Fire detected')).toBeVisible();
  await waitForPushDelivery(page, environment, resident);

  expect(await getButton(page, /^Fire detected/).count()).toBe(0);
});

test('shows no push banner for a disabled notification type', async ({
  page,
  environment,
  resident,
}) => {
  await signIn(page, resident);
  await openScreen(page, 'More', 'Notification settings');
  await getSwitch(page, 'Parcels').click();
  await expect(getSwitch(page, 'Parcels')).not.toBeChecked();
  await closeScreen(page);
  await openScreen(page, 'Home');

  await sendReport(resident, sampleReports.parcel);
  await waitForPushDelivery(page, environment, resident);

  // toBeHidden would wait until a banner closes by itself.
  expect(await getButton(page, /^A parcel has arrived/).count()).toBe(0);
});
