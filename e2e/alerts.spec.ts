import { getSuccessBody } from '../server/test/support/apiClient.ts';
import {
  publishNotice,
  sampleReports,
  sendReport,
} from '../server/test/support/serviceRequests.ts';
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
  await environment.waitForJobs();
  // Socket events arrive in order, so a push would precede this one.
  await sendReport(resident, sampleReports.deviceState);

  await expect(getButton(page, 'Ventilation high')).toBeVisible();
  // toBeHidden would wait until a banner closes by itself.
  expect(await getButton(page, /^A parcel has arrived/).count()).toBe(0);
});
