import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createPost } from '../server/test/support/communityFactories.ts';
import {
  createMember,
  createPendingMember,
  createUser,
} from '../server/test/support/factories.ts';
import { createNextOccupant } from '../server/test/support/householdRequests.ts';
import {
  signIn,
  signOut,
  submitCredentials,
  submitHouseholdLink,
} from './support/accountFlows.ts';
import { createServiceRecords } from './support/createServiceRecords.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getHeading,
  getTab,
  getText,
  getTextBox,
} from './support/locators.ts';
import {
  closeScreen,
  openScreen,
  pressDialogButton,
} from './support/navigation.ts';
import { readStorage, waitForStoredText } from './support/storage.ts';

async function confirmMemberAction(
  page: Page,
  buttonName: string,
): Promise<void> {
  await openScreen(page, 'More', /^Household members/, buttonName);
  await pressDialogButton(page, buttonName);
}

async function submitLeaveRequest(page: Page): Promise<void> {
  await openScreen(page, 'More', 'Leave household');
  await pressDialogButton(page, 'Leave household');
}

test('limits a pending member to reading the community', async ({
  page,
  environment,
  resident,
}) => {
  const post = await createPost(resident);
  await signIn(page, await createUser(environment));

  await submitHouseholdLink(page, resident.household);
  await getButton(page, 'Go to Community').click();

  await expect(getButton(page, post.text)).toBeVisible();
  await expect(getText(page, 'Waiting for household approval')).toBeVisible();
  await expect(getButton(page, 'Write a post')).toBeHidden();
  await expect(getTab(page, 'Home')).toBeHidden();
});

test('shows the next occupant no records after the last member moves out', async ({
  page,
  secondPage,
  environment,
  resident,
}) => {
  const emptyTitlesByService = {
    'Visitor Vehicle': 'No reservations',
    Parcels: 'No parcels waiting',
    'Visitor Images': 'No visitors yet',
    'Vehicle Entries': 'No vehicle entries',
    'Energy Usage': 'No readings yet',
    'Emergency History': 'No emergencies',
    'Control History': 'No history yet',
  };
  await createServiceRecords(environment, resident);
  await signIn(page, resident);

  await submitLeaveRequest(page);
  await pressDialogButton(page, 'Move out');
  await expect(getHeading(page, 'Find your complex')).toBeVisible();
  await signIn(secondPage, await createNextOccupant(environment, resident));

  for (const [serviceName, emptyTitle] of Object.entries(
    emptyTitlesByService,
  )) {
    await openScreen(secondPage, 'Services', serviceName);
    await expect(getText(secondPage, emptyTitle)).toBeVisible();
    await closeScreen(secondPage);
  }
});

test.describe('with the head signed in', () => {
  test.beforeEach(({ page, resident }) => signIn(page, resident));

  test('shows the head a new request live', async ({
    page,
    environment,
    resident,
  }) => {
    await createPendingMember(environment, resident, { displayName: 'Sora' });

    await getButton(page, '1 person is waiting for your approval').click();

    await expect(getText(page, 'Sora')).toBeVisible();
  });

  test('opens the household tabs of a member on approval', async ({
    page,
    secondPage,
    environment,
    resident,
  }) => {
    await signIn(secondPage, await createPendingMember(environment, resident));

    await confirmMemberAction(page, 'Approve');

    await expect(getButton(secondPage, 'Living room light off')).toBeVisible();
  });

  test('returns a rejected member to the household link', async ({
    page,
    secondPage,
    environment,
    resident,
  }) => {
    await signIn(secondPage, await createPendingMember(environment, resident));

    await confirmMemberAction(page, 'Reject');

    await expect(getHeading(secondPage, 'Find your complex')).toBeVisible();
  });

  test('erases the screens and the cache of a removed member', async ({
    page,
    secondPage,
    environment,
    resident,
  }) => {
    await signIn(secondPage, await createMember(environment, resident));
    await waitForStoredText(secondPage, 'Living room light');

    await confirmMemberAction(page, 'Remove');

    await expect(getHeading(secondPage, 'Find your complex')).toBeVisible();
    await expect
      .poll(() => readStorage(secondPage))
      .not.toContain('Living room light');
  });

  test('moves the member controls to the new head', async ({
    page,
    secondPage,
    environment,
    resident,
  }) => {
    await signIn(secondPage, await createMember(environment, resident));
    await openScreen(secondPage, 'More', 'Household members');

    await confirmMemberAction(page, 'Make head');

    await expect(getButton(secondPage, 'Remove')).toBeVisible();
    await expect(getButton(page, 'Remove')).toBeHidden();
  });

  test('requires a head with members to transfer the role before leaving', async ({
    page,
    environment,
    resident,
  }) => {
    await createMember(environment, resident);

    await submitLeaveRequest(page);

    await expect(
      getAlert(page, 'First make another member the head'),
    ).toBeVisible();
  });

  test('rejects the credentials of a deleted account', async ({
    page,
    resident,
  }) => {
    await openScreen(page, 'More', 'Delete account');
    await getTextBox(page, 'Current password').fill(resident.password);
    await getButton(page, 'Delete my account').click();
    await pressDialogButton(page, 'Delete');
    await pressDialogButton(page, 'Move out');

    await submitCredentials(page, resident);

    await expect(
      getAlert(page, 'The email or password is incorrect.'),
    ).toBeVisible();
  });

  test('signs in with a changed password', async ({ page, resident }) => {
    const password = randomUUID();
    await openScreen(page, 'More', 'Change password');
    await getTextBox(page, 'Current password').fill(resident.password);
    await getTextBox(page, 'New password').fill(password);
    await getButton(page, 'Save').click();

    await signOut(page);
    await submitCredentials(page, { email: resident.email, password });

    await expect(getHeading(page, 'Hello, Mina')).toBeVisible();
  });

  test('shows a changed display name on the dashboard', async ({ page }) => {
    await openScreen(page, 'More', 'Display name Mina');

    await getTextBox(page, 'Display name').fill('민아 엄마');
    await getButton(page, 'Save').click();

    await openScreen(page, 'Home');
    await expect(getHeading(page, 'Hello, 민아 엄마')).toBeVisible();
  });
});
