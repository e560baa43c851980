import type { Page } from '@playwright/test';
import { updateComplex } from '../server/src/features/complexAdministration/complexChanges.ts';
import { getSuccessBody } from '../server/test/support/apiClient.ts';
import {
  reportVisitorImage,
  reserveVisitorCar,
  sampleReports,
  sendReport,
} from '../server/test/support/serviceRequests.ts';
import { signIn } from './support/accountFlows.ts';
import { expect, test } from './support/fixtures.ts';
import {
  getAlert,
  getButton,
  getImage,
  getRadio,
  getTab,
  getText,
  getTextBox,
} from './support/locators.ts';
import { openScreen, pressDialogButton } from './support/navigation.ts';

async function submitReservation(page: Page, plate: string): Promise<void> {
  await openScreen(page, 'Services', 'Visitor Vehicle', 'New reservation');
  await getTextBox(page, 'Plate number').fill(plate);
  await getButton(page, 'Reserve').click();
}

test.beforeEach(({ page, resident }) => signIn(page, resident));

test(
  'rejects a fourth active visitor car reservation',
  { tag: '@acceptance' },
  async ({ page, resident }) => {
    for (const plate of ['11가1111', '22나2222', '33다3333']) {
      await getSuccessBody(reserveVisitorCar(resident, { plate }));
    }

    await submitReservation(page, '44라4444');

    await expect(
      getAlert(page, 'You’ve reached the limit of 3 active reservations.'),
    ).toBeVisible();
  },
);

test('reserves a visitor car for the current date and hour of the complex', async ({
  page,
}) => {
  await submitReservation(page, '12가 3456');

  await expect(getText(page, '12가3456')).toBeVisible();
  await expect(getText(page, 'Wed, Mar 6 · 10:00–13:00')).toBeVisible();
});

test('rejects an invalid plate and keeps the typed text', async ({ page }) => {
  await submitReservation(page, 'ABC 123');

  await expect(getAlert(page, 'Enter a plate like 12가3456')).toBeVisible();
  await expect(getTextBox(page, 'Plate number')).toHaveValue('ABC 123');
});

test('moves a cancelled reservation to the past list', async ({
  page,
  resident,
}) => {
  await getSuccessBody(reserveVisitorCar(resident));

  await openScreen(page, 'Services', 'Visitor Vehicle', 'Cancel reservation');
  await pressDialogButton(page, 'Cancel reservation');

  await expect(getText(page, 'No reservations')).toBeVisible();
  await getTab(page, 'Past').click();
  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('changes the security mode after confirmation and names the member', async ({
  page,
}) => {
  await openScreen(page, 'Services', 'Security mode');

  await getRadio(page, /^Away/).click();
  await pressDialogButton(page, 'Change');

  await expect(getRadio(page, /^Away/)).toBeChecked();
  await expect(getText(page, 'Today 10:00 · App · Mina')).toBeVisible();
});

test('follows a called elevator until it arrives', async ({
  page,
  resident,
}) => {
  await openScreen(page, 'Services', 'Elevator call', 'Call elevator');
  await expect(getText(page, 'Called')).toBeVisible();

  await sendReport(resident, sampleReports.elevatorStatus);
  await expect(getText(page, 'Floor 7 · Going up')).toBeVisible();

  await sendReport(resident, { type: 'elevatorStatus', status: 'arrived' });
  await expect(getText(page, 'Arrived')).toBeVisible();
});

test('lists a parcel as waiting until it is collected', async ({
  page,
  resident,
}) => {
  await openScreen(page, 'Services', 'Parcels');

  await sendReport(resident, sampleReports.parcel);
  await expect(getText(page, 'Locker A-12')).toBeVisible();
  await expect(getText(page, '1 parcel waiting')).toBeVisible();

  await sendReport(resident, sampleReports.parcelCollected);
  await expect(getText(page, 'No parcels waiting')).toBeVisible();
});

test('opens a visitor image at full size from the gallery', async ({
  page,
  resident,
}) => {
  await openScreen(page, 'Services', 'Visitor Images');
  await reportVisitorImage(resident);

  await getButton(page, 'Lobby · Today 10:00').click();

  await expect(getImage(page, 'Lobby · Today 10:00')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});

test('opens a new vehicle entry from its dashboard card', async ({
  page,
  resident,
}) => {
  await sendReport(resident, sampleReports.vehicleEntry);

  await getButton(page, 'New entries 1').click();

  await expect(getText(page, '12가3456')).toBeVisible();
  await expect(getText(page, 'Entered at 10:00')).toBeVisible();
});

test('compares the energy usage of a month with the previous month and year', async ({
  page,
  resident,
}) => {
  const amountsByMonth = { '2029-02': 400, '2030-01': 250, '2030-02': 300 };
  for (const [month, amount] of Object.entries(amountsByMonth)) {
    await sendReport(resident, {
      ...sampleReports.energyReading,
      month,
      amount,
    });
  }

  await openScreen(page, 'Services', 'Energy Usage', 'February 2030 300 kWh');

  await expect(getText(page, 'Up 20%')).toBeVisible();
  await expect(getText(page, 'Down 25%')).toBeVisible();
});

test('changes the tiles live with the feature keys of the complex', async ({
  page,
  environment,
  resident: { complex },
}) => {
  const { dependencies } = environment.server;
  await openScreen(page, 'Services');

  await updateComplex(dependencies, complex.id, { features: ['parcel'] });
  await expect(getButton(page, 'Elevator call')).toBeHidden();
  await expect(getButton(page, 'Parcels')).toBeVisible();

  await updateComplex(dependencies, complex.id, { features: ['elevator'] });
  await expect(getButton(page, 'Elevator call')).toBeVisible();
  await expect(getButton(page, 'Parcels')).toBeHidden();
});

test('finds an FAQ entry by the name of a supported appliance', async ({
  page,
}) => {
  await openScreen(page, 'More', 'FAQ');

  await getTextBox(page, 'Search the FAQ').fill('vacuum');

  await expect(getButton(page, /\?$/)).toHaveCount(1);
  await getButton(page, 'Which appliances are supported?').click();
  await expect(getText(page, 'Robot vacuum')).toBeVisible();
});
