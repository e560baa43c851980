import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

/** A string must equal the whole name. */
type Name = string | RegExp;

function createRoleLocator(role: Parameters<Page['getByRole']>[0]) {
  return (scope: Scope, name: Name) =>
    scope.getByRole(role, { name, exact: true });
}

export const getButton = createRoleLocator('button');
export const getCheckbox = createRoleLocator('checkbox');
export const getHeading = createRoleLocator('heading');
export const getImage = createRoleLocator('img');
export const getRadio = createRoleLocator('radio');
export const getSwitch = createRoleLocator('switch');
export const getTab = createRoleLocator('tab');
export const getTextBox = createRoleLocator('textbox');

export function getAlert(scope: Scope, text: string): Locator {
  return scope.getByRole('alert').filter({ hasText: text });
}

/** Ignores inactive screens, which stay mounted under aria-hidden. */
export function getText(page: Page, text: Name): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

/** The browser build of expo-checkbox puts the label on a wrapper of the input. */
export function getConsentCheckbox(
  page: Page,
  label: 'terms of service' | 'personal data',
): Locator {
  return page.getByLabel(label).getByRole('checkbox');
}
