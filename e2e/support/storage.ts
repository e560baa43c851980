import { expect, type Page } from '@playwright/test';

export function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => Object.values(localStorage).join('\n'));
}

/** The app throttles writes to storage, so a reload has to wait for the data that it needs. */
export async function waitForStoredText(
  page: Page,
  text: string,
): Promise<void> {
  await expect.poll(() => readStorage(page)).toContain(text);
}
