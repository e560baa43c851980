import type { Page } from '@playwright/test';
import { getSuccessBody } from '../server/test/support/apiClient.ts';
import {
  createAbuseReports,
  createBooking,
  createFacility,
  createPost,
  createVote,
} from '../server/test/support/communityFactories.ts';
import {
  createHousehold,
  createUser,
} from '../server/test/support/factories.ts';
import { publishNotice } from '../server/test/support/serviceRequests.ts';
import { signIn, submitHouseholdLink } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  getTab,
  getText,
  getTextBox,
} from './support/locators.ts';
import {
  closeScreen,
  openCommunitySection,
  openScreen,
  pressDialogButton,
} from './support/navigation.ts';

async function submitVote(page: Page, closeDate: string): Promise<void> {
  await openScreen(page, 'More', 'Create a vote', 'Add option');
  await getTextBox(page, 'Title').fill('Playground colour');
  await getTextBox(page, 'Option 1').fill('Green');
  await getTextBox(page, 'Option 2').fill('Yellow');
  await getTextBox(page, 'Option 3').fill('Blue');
  await getTextBox(page, 'Date').fill(closeDate);
  await getButton(page, 'Open vote').click();
}

test.beforeEach(({ page, manager }) => signIn(page, manager));

test('publishes a pinned notice to the open list of a resident', async ({
  page,
  secondPage,
  resident,
}) => {
  await signIn(secondPage, resident);
  await openScreen(secondPage, 'Home', 'Notices');

  await openScreen(page, 'More', 'Write a notice');
  await getTextBox(page, 'Title').fill('Elevator inspection');
  await getTextBox(page, 'Text').fill('Use the stairs on Friday.');
  await getSwitch(page, 'Pin to the top').click();
  await getButton(page, 'Publish').click();

  await expect(getHeading(secondPage, 'Pinned')).toBeVisible();
  await expect(
    getButton(secondPage, 'Elevator inspection Today 10:00 Unread'),
  ).toBeVisible();
});

test('edits a notice', async ({ page, manager }) => {
  await getSuccessBody(publishNotice(manager, { title: 'Water outage' }));
  await openScreen(page, 'More', 'Notices', /^Water outage/, 'Edit');

  await getTextBox(page, 'Text').fill('Postponed until Monday.');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Today 10:00 · Edited')).toBeVisible();
  await expect(getText(page, 'Postponed until Monday.')).toBeVisible();
});

test('deletes a notice', async ({ page, manager }) => {
  await getSuccessBody(publishNotice(manager, { title: 'Water outage' }));
  await openScreen(page, 'More', 'Notices', /^Water outage/, 'Edit');

  await getButton(page, 'Delete notice').click();
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'No notices yet')).toBeVisible();
});

test('adds a facility', async ({ page }) => {
  await openScreen(page, 'More', 'Manage facilities', 'Add a facility');

  await getTextBox(page, 'Name').fill('Study room');
  await getButton(page, 'Increase Opens').click();
  await getTextBox(page, 'Slot length in minutes').fill('90');
  await getButton(page, 'Save').click();

  await expect(
    getButton(page, 'Study room 07:00–22:00 · 90 min slots'),
  ).toBeVisible();
});

test('cancels the bookings on a new closed date after listing them', async ({
  page,
  secondPage,
  resident,
  manager,
}) => {
  await createBooking(resident, await createFacility(manager));
  await signIn(secondPage, resident);
  await openCommunitySection(secondPage, 'Facilities');
  await getButton(secondPage, 'My bookings').click();

  await openScreen(page, 'More', 'Manage facilities', /^Tennis court/);
  await getTextBox(page, 'Date').fill('2030-03-07');
  await getButton(page, 'Add closed date').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Bldg 101, Unit 1201')).toBeVisible();
  await getButton(page, 'Save and cancel bookings').click();

  await expect(
    getText(secondPage, 'Cancelled by the management office'),
  ).toBeVisible();
});

test('opens a vote', async ({ page }) => {
  await submitVote(page, '2030-03-09');

  await openCommunitySection(page, 'Votes');
  await getButton(page, /^3 days left Playground colour/).click();

  await expect(page.getByRole('radio')).toContainText([
    'Green',
    'Yellow',
    'Blue',
  ]);
});

test('rejects a vote that closes in the past', async ({ page }) => {
  await submitVote(page, '2030-03-05');

  await expect(
    getAlert(page, 'Choose a closing time in the future.'),
  ).toBeVisible();
});

test('edits an option of a vote without ballots', async ({ page, manager }) => {
  await createVote(manager);
  await openCommunitySection(page, 'Votes');
  await getButton(page, /Recycling day/).click();

  await getButton(page, 'Edit').click();
  await getTextBox(page, 'Option 1').fill('Every other Sunday');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio').first()).toContainText(
    'Every other Sunday',
  );
});

test('deletes a vote without ballots', async ({ page, manager }) => {
  await createVote(manager);
  await openCommunitySection(page, 'Votes');
  await getButton(page, /Recycling day/).click();

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete vote').click();
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'No open votes')).toBeVisible();
});

test.describe('report queue', () => {
  test.beforeEach(async ({ page, environment, resident }) => {
    const post = await createPost(resident, { text: 'Piano lessons' });
    await createAbuseReports(environment, resident.complex, post, 5);
    await openScreen(page, 'More', 'Reported content 1 waiting');
  });

  test('restores a hidden post to the feed', async ({ page }) => {
    await getButton(page, 'Restore').click();

    await expect(getText(page, 'Nothing to review')).toBeVisible();
    await closeScreen(page);
    await openScreen(page, 'Community');
    await expect(getButton(page, 'Piano lessons')).toBeVisible();
  });

  test('keeps a post hidden', async ({ page }) => {
    await getButton(page, 'Keep hidden').click();

    await expect(getText(page, 'Nothing to review')).toBeVisible();
    await getTab(page, 'Kept hidden').click();
    await expect(getText(page, 'Piano lessons')).toBeVisible();
  });
});

test.describe('households', () => {
  test('finds the members of a household by building and unit', async ({
    page,
    otherResident: { household },
  }) => {
    await openScreen(page, 'More', 'Households');
    await expect(getButton(page, /^Bldg/)).toHaveCount(2);

    await getTextBox(page, 'Search by building and unit').fill(
      `${household.building}동 ${household.unit}호`,
    );

    await expect(getButton(page, /^Bldg/)).toHaveCount(1);
    await getButton(page, /^Bldg/).click();
    await expect(getText(page, 'Jun')).toBeVisible();
  });

  test('issues a registration code that links the household', async ({
    page,
    secondPage,
    environment,
    resident: { complex },
  }) => {
    const household = await createHousehold(environment, {
      complex,
      unit: '305',
    });
    await openScreen(page, 'More', 'Households', /Unit 305/, 'Issue new code');
    await pressDialogButton(page, 'Issue new code');
    const registrationCode = await getText(page, /^\d{6}$/).innerText();

    await signIn(secondPage, await createUser(environment));
    await submitHouseholdLink(secondPage, { ...household, registrationCode });

    await expect(getText(secondPage, /^Bldg 101, Unit 305/)).toBeVisible();
  });

  test('terminates an occupancy after a confirmation that lists the deleted data', async ({
    page,
    secondPage,
    resident,
  }) => {
    await signIn(secondPage, resident);

    await openScreen(page, 'More', 'Households', /Unit 1201/, 'Move out');
    await expect(page.getByRole('alertdialog')).toContainText(
      'permanently deletes the home’s automations',
    );
    await pressDialogButton(page, 'Move out');

    await expect(getText(page, 'No code')).toBeVisible();
    await expect(getHeading(secondPage, 'Find your complex')).toBeVisible();
  });
});
