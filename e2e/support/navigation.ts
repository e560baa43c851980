import type { Page } from '@playwright/test';
import { getButton, getTab } from './locators.ts';

type TabName = 'Home' | 'Automations' | 'Services' | 'Community' | 'More';

/** Opens a tab, then presses each button in order. */
export async function openScreen(
  page: Page,
  tabName: TabName,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await getTab(page, tabName).click();
  for (const buttonName of buttonNames) {
    await getButton(page, buttonName).click();
  }
}

export async function openCommunitySection(
  page: Page,
  sectionName: 'Facilities' | 'Votes',
): Promise<void> {
  await openScreen(page, 'Community');
  await getTab(page, sectionName).click();
}

export async function closeScreen(page: Page): Promise<void> {
  await page
    .getByRole('link', { name: /back$/ })
    .or(getButton(page, /back$/))
    .click();
}

export async function pressDialogButton(
  page: Page,
  buttonName: string,
): Promise<void> {
  await getButton(page.getByRole('alertdialog'), buttonName).click();
}
