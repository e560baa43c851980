import type { Page } from '@playwright/test';
import { getSuccessBody } from '../server/test/support/apiClient.ts';
import {
  createAbuseReports,
  createBooking,
  createFacility,
  createPost,
  createVote,
  defaultVoteClosesAt,
  sendBallot,
} from '../server/test/support/communityFactories.ts';
import { createMember } from '../server/test/support/factories.ts';
import { signIn } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getHeading,
  getRadio,
  getText,
} from './support/locators.ts';
import {
  closeScreen,
  openCommunitySection,
  openScreen,
  pressDialogButton,
} from './support/navigation.ts';

/** Selects the slot that starts at defaultSlotStart. */
async function selectDefaultSlot(page: Page): Promise<void> {
  await openCommunitySection(page, 'Facilities');
  await getButton(page, /^Tennis court/).click();
  await getRadio(page, 'Thu, Mar 7').click();
  await getRadio(page, '10:00, 1 left').click();
}

async function openDefaultVote(page: Page): Promise<void> {
  await openCommunitySection(page, 'Votes');
  await getButton(page, /Recycling day/).click();
}

test(
  'moves a post from the feed to the manager queue on its fifth report',
  { tag: '@acceptance' },
  async ({
    page,
    secondPage,
    environment,
    resident,
    otherResident,
    manager,
  }) => {
    const post = await createPost(otherResident);
    await createAbuseReports(environment, resident.complex, post, 4);
    await signIn(page, resident);

    await openScreen(page, 'Community', 'Post options', 'Report');
    await getButton(page, 'Spam or advertising').click();

    await expect(getText(page, 'No posts yet')).toBeVisible();
    await signIn(secondPage, manager);
    await openScreen(secondPage, 'More', 'Reported content 1 waiting');
    await expect(getText(secondPage, post.text)).toBeVisible();
    await expect(getText(secondPage, 'Hidden')).toBeVisible();
    await expect(getText(secondPage, 'Spam or advertising 5')).toBeVisible();
  },
);

test.describe('facilities', () => {
  test.beforeEach(({ page, resident }) => signIn(page, resident));

  test(
    'rejects the second booking of a slot with a capacity of 1',
    { tag: '@acceptance' },
    async ({ page, otherResident, manager }) => {
      const facility = await createFacility(manager, { capacity: 1 });
      await selectDefaultSlot(page);
      // An earlier booking would disable the button, so the other household books while this request is in transit.
      await page.route('/api/bookings', async route => {
        await createBooking(otherResident, facility);
        await route.continue();
      });

      await getButton(page, 'Book 10:00–11:00').click();

      await expect(getAlert(page, 'Slot just filled')).toBeVisible();
      await expect(getRadio(page, '10:00, Full')).toBeVisible();
    },
  );

  test('lists a new booking in My bookings', async ({ page, manager }) => {
    await createFacility(manager);
    await selectDefaultSlot(page);

    await getButton(page, 'Book 10:00–11:00').click();

    await expect(getRadio(page, '10:00, Booked')).toBeVisible();
    await closeScreen(page);
    await getButton(page, 'My bookings').click();
    await expect(getText(page, 'Tomorrow · 10:00–11:00')).toBeVisible();
  });

  test('rejects a booking above the weekly limit', async ({
    page,
    resident,
    manager,
  }) => {
    const facility = await createFacility(manager, { maxBookingsPerWeek: 1 });
    await createBooking(resident, facility, '2030-03-08T15:00:00+09:00');
    await selectDefaultSlot(page);
    await expect(getText(page, '0 bookings left for this week')).toBeVisible();

    await getButton(page, 'Book 10:00–11:00').click();

    await expect(getAlert(page, 'limit for that week')).toBeVisible();
  });

  test('frees the slot of a cancelled booking', async ({
    page,
    resident,
    manager,
  }) => {
    await createBooking(resident, await createFacility(manager));
    await openCommunitySection(page, 'Facilities');
    await getButton(page, 'My bookings').click();

    await getButton(page, 'Cancel booking').click();
    await pressDialogButton(page, 'Cancel booking');

    await expect(getButton(page, 'Cancel booking')).toHaveCount(0);
    await closeScreen(page);
    await selectDefaultSlot(page);
    await expect(getButton(page, 'Book 10:00–11:00')).toBeEnabled();
  });
});

test.describe('votes', () => {
  test(
    'counts one ballot for a household whose second member replaces it',
    { tag: '@acceptance' },
    async ({ page, environment, resident, manager, setTime }) => {
      const vote = await createVote(manager, {
        options: ['Monday', 'Thursday'],
      });
      await getSuccessBody(sendBallot(resident, vote, 0));
      await signIn(page, await createMember(environment, resident));
      await openDefaultVote(page);

      await getRadio(page, 'Thursday').click();
      await getButton(page, 'Change ballot').click();
      await pressDialogButton(page, 'Replace');
      await expect(
        getText(page, 'Your household’s ballot: Thursday'),
      ).toBeVisible();

      await setTime(defaultVoteClosesAt);
      await environment.runCronJob('runScheduler');
      await expect(getText(page, /^\d+ households? · /)).toHaveText([
        '0 households · 0%',
        '1 household · 100%',
      ]);
    },
  );

  test('shows the participation rate but no results after a first ballot', async ({
    page,
    resident,
    manager,
  }) => {
    await createVote(manager);
    await signIn(page, resident);
    await openDefaultVote(page);

    await getRadio(page, 'Saturday').click();
    await getButton(page, 'Cast ballot').click();

    await expect(
      getText(page, 'Turnout: 1 of 1 households (100%)'),
    ).toBeVisible();
    await expect(getHeading(page, 'Results')).toBeHidden();
  });

  test('marks both options of a tie', async ({
    page,
    environment,
    resident,
    otherResident,
    manager,
    setTime,
  }) => {
    const vote = await createVote(manager);
    await getSuccessBody(sendBallot(resident, vote, 0));
    await getSuccessBody(sendBallot(otherResident, vote, 2));
    await setTime(defaultVoteClosesAt);
    await environment.runCronJob('runScheduler');
    await signIn(page, resident);

    await openCommunitySection(page, 'Votes');
    await getRadio(page, 'Closed').click();
    await getButton(page, /Recycling day/).click();

    await expect(getText(page, 'Tie')).toHaveCount(2);
  });
});
