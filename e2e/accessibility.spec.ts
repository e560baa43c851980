import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { generateEmail } from '../server/test/support/accountRequests.ts';
import { createAutomation } from '../server/test/support/automationFactories.ts';
import {
  createComment,
  createFacility,
  createPost,
  createVote,
  uploadImage,
} from '../server/test/support/communityFactories.ts';
import {
  createComplex,
  createPendingMember,
  createUser,
} from '../server/test/support/factories.ts';
import {
  acceptConsent,
  launchApp,
  selectComplex,
  signIn,
} from './support/accountFlows.ts';
import { createServiceRecords } from './support/createServiceRecords.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getCheckbox,
  getConsentCheckbox,
  getHeading,
  getRadio,
  getSwitch,
  getText,
  getTextBox,
} from './support/locators.ts';
import {
  closeScreen,
  openCommunitySection,
  openScreen,
} from './support/navigation.ts';

// The browser build of expo-checkbox puts its label on this wrapper and not on the input. The native build labels the control.
const checkboxWrapperSelector = 'div[aria-label]:has(> input[type="checkbox"])';

/** A media query change reaches the app with the next frame, and a fading sheet has other colors. */
async function waitForStableFrame(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await Promise.allSettled(
      document.getAnimations().map(animation => animation.finished),
    );
  });
}

/** Waits for `content`, which shows that the screen has loaded, then runs axe in both color schemes. */
async function auditScreen(content: Locator): Promise<void> {
  const page = content.page();
  await expect(content).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableFrame(page);
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      // The app has no frames, so axe needs no second page to merge results.
      .setLegacyMode()
      .exclude(checkboxWrapperSelector)
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
    expect.soft(findings, `${colorScheme} screen with ${content}`).toEqual([]);
  }
}

test.describe('has no serious axe finding in', () => {
  test('consent and sign-in', async ({ page }) => {
    await page.goto('/');
    await auditScreen(getConsentCheckbox(page, 'terms of service'));
    await acceptConsent(page);
    await auditScreen(getButton(page, 'Sign in with email'));
    await getButton(page, 'Sign in with email').click();
    await getButton(page, 'Sign in').click();
    await auditScreen(getAlert(page, 'Check what you entered.'));
  });

  test('password reset and sign-up', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Sign in with email').click();
    await getButton(page, 'Forgot your password?').click();
    await auditScreen(getButton(page, 'Send code'));
    await closeScreen(page);
    await closeScreen(page);
    await getButton(page, 'Create account').click();
    await getTextBox(page, 'Email').fill(generateEmail());
    await getButton(page, 'Send code').click();
    await auditScreen(getTextBox(page, 'Verification code'));
  });

  test('the household link', async ({ page, environment }) => {
    const complex = await createComplex(environment);
    await signIn(page, await createUser(environment));
    await auditScreen(page.getByRole('radio'));
    await selectComplex(page, complex.name);
    await auditScreen(getButton(page, 'Link home'));
  });

  test('the tabs', async ({ page, environment, resident }) => {
    await createServiceRecords(environment, resident);
    await createPendingMember(environment, resident);
    await createAutomation(resident);
    await createPost(resident, {
      imageIds: [(await uploadImage(resident)).id],
    });
    await signIn(page, resident);
    await auditScreen(getSwitch(page, 'Living room light'));
    await openScreen(page, 'Automations');
    await auditScreen(getButton(page, 'Run now'));
    await openScreen(page, 'Services');
    await auditScreen(getButton(page, 'Parcels'));
    await openScreen(page, 'Community');
    await auditScreen(getButton(page, 'Photo 1 of 1'));
    await openScreen(page, 'More');
    await auditScreen(getButton(page, 'Sign out'));
  });

  test('the device and service forms', async ({ page, resident }) => {
    await signIn(page, resident);
    await openScreen(page, 'Home', 'Heating 22°C');
    await auditScreen(getText(page, 'No history yet'));
    await closeScreen(page);
    await openScreen(page, 'Services', 'Security mode');
    await auditScreen(getRadio(page, /^Away/));
    await closeScreen(page);
    await openScreen(page, 'Services', 'Visitor Vehicle', 'New reservation');
    await auditScreen(getButton(page, 'Reserve'));
  });

  test('the automation editor', async ({ page, resident }) => {
    await signIn(page, resident);
    await openScreen(page, 'Automations', /^Wake up/);
    await auditScreen(getButton(page, 'Save'));
    await getButton(page, 'Weekdays at 07:00').click();
    await auditScreen(getCheckbox(page, 'Mon'));
    await getButton(page, 'Done').click();
    await getButton(page, /^Set the living room heating/).click();
    await auditScreen(getButton(page, 'Increase Target temperature'));
  });

  test('the post and comment forms', async ({ page, resident }) => {
    const post = await createPost(resident);
    const comment = await createComment(resident, post);
    await signIn(page, resident);
    await openScreen(page, 'Community', 'Write a post');
    await auditScreen(getButton(page, 'Add photos'));
    await closeScreen(page);
    await getButton(page, post.text).click();
    await auditScreen(getText(page, comment.text));
  });

  test('facilities and votes', async ({ page, resident, manager }) => {
    await createFacility(manager);
    await createVote(manager);
    await signIn(page, resident);
    await openCommunitySection(page, 'Facilities');
    await auditScreen(getButton(page, /^Tennis court/));
    await getButton(page, /^Tennis court/).click();
    await auditScreen(getRadio(page, '11:00, 1 left'));
    await closeScreen(page);
    await openCommunitySection(page, 'Votes');
    await auditScreen(getButton(page, /Recycling day/));
    await getButton(page, /Recycling day/).click();
    await auditScreen(getButton(page, 'Cast ballot'));
  });

  test('the account forms', async ({ page, resident }) => {
    await signIn(page, resident);
    for (const title of [
      'Notification settings',
      'Language',
      'Display name',
      'Change password',
      'Delete account',
      'FAQ',
    ]) {
      await openScreen(page, 'More', new RegExp(`^${title}`));
      await auditScreen(getHeading(page, title));
      await closeScreen(page);
    }
  });

  test('the manager forms', async ({ page, manager }) => {
    await signIn(page, manager);
    await openScreen(page, 'More', 'Write a notice');
    await auditScreen(getButton(page, 'Publish'));
    await closeScreen(page);
    await openScreen(page, 'More', 'Create a vote');
    await auditScreen(getButton(page, 'Open vote'));
    await closeScreen(page);
    await openScreen(page, 'More', 'Households');
    await auditScreen(getButton(page, /Unit 1201/));
    await closeScreen(page);
    await openScreen(page, 'More', 'Manage facilities', 'Add a facility');
    await auditScreen(getButton(page, 'Save'));
  });
});
