import type { Page } from '@playwright/test';
import { fetchControlLogs } from '../server/test/support/deviceRequests.ts';
import { createMember } from '../server/test/support/factories.ts';
import { sendReport } from '../server/test/support/serviceRequests.ts';
import { signIn } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getRadio,
  getSwitch,
  getText,
} from './support/locators.ts';
import {
  closeScreen,
  openScreen,
  pressDialogButton,
} from './support/navigation.ts';
import { waitForStoredText } from './support/storage.ts';

/** The browser's clock is paused during the taps, so that a slow machine cannot exceed the debounce interval. */
async function increaseTargetTemperature(
  page: Page,
  tapCount: number,
): Promise<void> {
  await page.clock.pauseAt('2030-03-06T10:05:00+09:00');
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await getButton(page, 'Increase Target temperature').click();
    await page.clock.runFor(200);
  }
  await page.clock.resume();
}

test.beforeEach(({ page, resident }) => signIn(page, resident));

test(
  'turns a light on and lists the command in Control History',
  { tag: '@acceptance' },
  async ({ page }) => {
    await getSwitch(page, 'Living room light').click();

    await expect(getButton(page, 'Living room light on')).toBeVisible();
    await openScreen(page, 'Services', 'Control History');
    await expect(getText(page, 'Living room light · On')).toBeVisible();
    await expect(getText(page, '10:00 · App · Mina')).toBeVisible();
  },
);

test(
  'keeps the last confirmed state when the gateway times out',
  { tag: '@acceptance' },
  async ({ page, resident }) => {
    resident.gateway.delayMs = 15_000;

    await getButton(page, 'Heating 22°C').click();
    await increaseTargetTemperature(page, 4);
    await expect(getText(page, '24°C')).toBeVisible();
    await closeScreen(page);

    await expect(
      getAlert(getButton(page, 'Heating 22°C'), 'Device did not respond'),
    ).toBeVisible();
    expect(await fetchControlLogs(resident)).toMatchObject([
      { command: { targetTemperature: 24 }, result: 'timeout' },
    ]);
  },
);

test(
  'locks the gas valve after confirmation and offers no unlock control',
  { tag: '@acceptance' },
  async ({ page }) => {
    await getButton(page, 'Gas valve open').click();

    await getButton(page, 'Lock').click();
    await pressDialogButton(page, 'Lock');

    await expect(getText(page, 'Kitchen · Locked')).toBeVisible();
    await expect(
      getButton(page, /lock|open/i)
        .or(page.getByRole('radio'))
        .or(page.getByRole('switch')),
    ).toHaveCount(0);
  },
);

test('shows a command of one member live on the client of another', async ({
  page,
  secondPage,
  environment,
  resident,
}) => {
  await signIn(secondPage, await createMember(environment, resident));
  await expect(getButton(secondPage, 'Living room light off')).toBeVisible();

  await getSwitch(page, 'Living room light').click();

  await expect(getButton(secondPage, 'Living room light on')).toBeVisible();
});

test('updates the summary line after a wall pad change', async ({
  page,
  resident: { gateway, household },
}) => {
  await expect(getText(page, 'All lights off · gas open')).toBeVisible();

  await gateway.simulateWallpadChange(household, 'bedroomLight', {
    power: true,
  });

  await expect(getText(page, '1 light on · gas open')).toBeVisible();
});

test('shows the weather of the gateway at the next launch', async ({
  page,
  environment,
}) => {
  await expect(getText(page, 'Weather unavailable')).toBeVisible();
  await waitForStoredText(page, 'Living room light');

  await environment.runCronJob('runScheduler');
  await page.reload();

  await expect(getText(page, '4°C Clear')).toBeVisible();
});

test('sends one command with the final value for rapid taps', async ({
  page,
  resident,
}) => {
  await getButton(page, 'Heating 22°C').click();

  await increaseTargetTemperature(page, 5);

  await expect(getText(page, 'Living room · 24.5°C')).toBeVisible();
  expect(resident.gateway.getRequests('device-command')).toMatchObject([
    { command: { targetTemperature: 24.5 } },
  ]);
});

test('controls an appliance through the capabilities of its driver', async ({
  page,
}) => {
  await getButton(page, 'Air conditioner off').click();

  await getRadio(page, 'On').click();
  await expect(getRadio(page, 'On')).toBeChecked();
  await getRadio(page, 'Dry').click();

  await expect(getText(page, 'Living room · Dry · 24°C')).toBeVisible();
});

test('shows a failed command and leaves the control unchanged', async ({
  page,
  resident,
}) => {
  resident.gateway.failureMode = 'serverError';
  await getButton(page, 'Ventilation off').click();

  await getRadio(page, 'High').click();

  await expect(getAlert(page, 'The command failed')).toBeVisible();
  await expect(getRadio(page, 'Off')).toBeChecked();
});

test('disables the tile of an offline device', async ({ page, resident }) => {
  await sendReport(resident, {
    type: 'deviceOnline',
    externalId: 'livingLight',
    online: false,
  });

  await expect(getButton(page, /^Living room light offline/)).toBeDisabled();
  await expect(getSwitch(page, 'Living room light')).toBeHidden();
});
