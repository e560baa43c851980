import {
  buildAction,
  buildDeviceCondition,
  buildTimeCondition,
  createAutomation,
} from '../server/test/support/automationFactories.ts';
import { sendReport } from '../server/test/support/serviceRequests.ts';
import { signIn } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getCheckbox,
  getRadio,
  getSwitch,
  getText,
  getTextBox,
} from './support/locators.ts';
import {
  closeScreen,
  openScreen,
  pressDialogButton,
} from './support/navigation.ts';

const mondayAtSeven = '2030-03-11T07:00:00+09:00';

test.beforeEach(({ page, resident }) => signIn(page, resident));

test(
  'runs a weekday automation at 07:00 on a Monday',
  { tag: '@acceptance' },
  async ({ page, environment, resident, setTime }) => {
    await createAutomation(resident, { conditions: [buildTimeCondition()] });
    await openScreen(page, 'Automations');
    await expect(
      getText(page, 'Weekdays at 07:00, turn on the living room light'),
    ).toBeVisible();

    await setTime(mondayAtSeven);
    await environment.runCronJob('runScheduler');

    await expect(getText(page, '1 of 1 succeeded')).toBeVisible();
    await openScreen(page, 'Home');
    await expect(getButton(page, 'Living room light on')).toBeVisible();
  },
);

test('creates an automation in the editor', async ({ page }) => {
  await openScreen(page, 'Automations', /^Start from scratch/);

  await getTextBox(page, 'Name').fill('Morning air');
  await getButton(page, 'Add condition').click();
  await getButton(page, /^Time of day/).click();
  await getTextBox(page, 'Time').fill('06:30');
  await getCheckbox(page, 'Sat').click();
  await getCheckbox(page, 'Sun').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add action').click();
  await getButton(page, 'Ventilation').click();
  await getRadio(page, 'High').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(
    getText(
      page,
      'Every day at 06:30, set the living room ventilation to high',
    ),
  ).toBeVisible();
  await expect(getText(page, 'Next run: Tomorrow 06:30')).toBeVisible();
});

test('creates an automation from a template in three taps', async ({
  page,
}) => {
  await openScreen(page, 'Automations');

  await getButton(page, /^Leaving home/).click();
  await getButton(page, 'Save').click();
  await pressDialogButton(page, 'Save');

  await expect(getSwitch(page, 'Leaving home')).toBeChecked();
  await expect(
    getText(
      page,
      /^When security mode changes to Away, lock the kitchen gas valve/,
    ),
  ).toBeVisible();
});

test('saves reordered actions', async ({ page, resident }) => {
  await createAutomation(resident, {
    actions: [
      buildAction(resident, 'livingLight', { power: true }),
      buildAction(resident, 'bedroomLight', { power: false }),
    ],
  });
  await openScreen(page, 'Automations', 'Edit', 'Reorder');

  await getButton(page, 'Move up: turn off the bedroom light').click();
  await getButton(page, 'Save').click();

  await expect(
    getText(
      page,
      'When you tap Run now, turn off the bedroom light, turn on the living room light',
    ),
  ).toBeVisible();
});

test('rejects an automation that could never trigger and keeps the draft', async ({
  page,
}) => {
  await openScreen(page, 'Automations', /^Wake up/, 'Add condition');
  await getButton(page, /^Security mode changed/).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Save').click();

  await expect(getAlert(page, 'This could never run')).toBeVisible();
  await expect(getButton(page, 'Weekdays at 07:00')).toBeVisible();
  await expect(
    getButton(page, 'When security mode changes to Away'),
  ).toBeVisible();
});

test('discards unsaved changes only after confirmation', async ({ page }) => {
  await openScreen(page, 'Automations', /^Wake up/);
  await getTextBox(page, 'Name').fill('School days');

  await closeScreen(page);
  await pressDialogButton(page, 'Keep editing');
  await expect(getTextBox(page, 'Name')).toHaveValue('School days');

  await closeScreen(page);
  await pressDialogButton(page, 'Discard');
  await expect(getText(page, 'No automations yet – create one')).toBeVisible();
});

test('deletes an automation', async ({ page, resident }) => {
  await createAutomation(resident);

  await openScreen(page, 'Automations', 'Edit', 'Delete automation');
  await pressDialogButton(page, 'Delete');

  await expect(getText(page, 'No automations yet – create one')).toBeVisible();
});

test('removes the next run of a disabled automation', async ({
  page,
  resident,
}) => {
  await createAutomation(resident, { conditions: [buildTimeCondition()] });
  await openScreen(page, 'Automations');
  await expect(getText(page, 'Next run: Tomorrow 07:00')).toBeVisible();

  await getSwitch(page, 'Wake up').click();

  await expect(getSwitch(page, 'Wake up')).not.toBeChecked();
  await expect(getText(page, /^Next run/)).toBeHidden();
});

test('replaces Run now with a countdown after a run', async ({
  page,
  resident,
}) => {
  await createAutomation(resident);

  await openScreen(page, 'Automations', 'Run now');

  await expect(getButton(page, /^Again in \d+ s$/)).toBeDisabled();
});

test('lists the result of each action in the run history', async ({
  page,
  resident,
}) => {
  await createAutomation(resident, {
    actions: [
      buildAction(resident, 'heating', { power: false }),
      buildAction(resident, 'ventilation', { level: 'low' }),
    ],
  });
  await sendReport(resident, {
    type: 'deviceOnline',
    externalId: 'heating',
    online: false,
  });

  await openScreen(page, 'Automations', 'Run now', 'Run history');

  await expect(getText(page, '1 of 2 succeeded')).toBeVisible();
  await expect(getText(page, /^(Offline|Done)$/)).toHaveText([
    'Offline',
    'Done',
  ]);
});

test('explains a skipped run in the run history', async ({
  page,
  environment,
  resident,
  setTime,
}) => {
  await createAutomation(resident, {
    conditions: [
      buildTimeCondition(),
      buildDeviceCondition(resident, 'bedroomLight', 'power', true),
    ],
  });
  await openScreen(page, 'Automations', 'Run history');

  await setTime(mondayAtSeven);
  await environment.runCronJob('runScheduler');

  await expect(
    getText(page, 'This condition wasn’t met: the bedroom light is on.'),
  ).toBeVisible();
});
