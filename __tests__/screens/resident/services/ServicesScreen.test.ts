import { screen } from '@testing-library/react-native';
import {
  buildComplex,
  pressLabel,
  pressText,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function openServices() {
  await renderSignedInApp(fakes);
  await pressLabel('Services');
  await screen.findByLabelText('Control History');
}

const tileLabelsByFeature = [
  ['security', 'Security mode'],
  ['elevator', 'Elevator call'],
  ['visitorCar', 'Visitor Vehicle'],
  ['parcel', 'Parcels'],
  ['visitorImage', 'Visitor Images'],
  ['vehicleEntry', 'Vehicle Entries'],
  ['energy', 'Energy Usage'],
  ['emergency', 'Emergency History'],
] as const;

it.each(tileLabelsByFeature)(
  'maps the feature key %s to only the tile "%s"',
  async (featureKey, expectedLabel) => {
    fakes.apiServer.accountService.updateAccount('head', {
      complex: buildComplex({ features: [featureKey] }),
    });

    await openServices();

    const visibleLabels = tileLabelsByFeature
      .map(([, label]) => label)
      .filter(label => screen.queryByLabelText(label));
    expect(visibleLabels).toEqual([expectedLabel]);
  },
);

it('shows "No parcels waiting" for an empty parcel list', async () => {
  await openServices();

  await pressLabel('Parcels');

  expect(await screen.findByText('No parcels waiting')).toBeVisible();
});

it('sends only the security mode that the user confirms', async () => {
  fakes.apiServer.setResponse('PUT /security-mode', { result: 'ok' });
  fakes.nativeServices.requestConfirmation.mockImplementation(
    async ({ title }) => title === 'Switch to Night?',
  );
  await openServices();
  await pressLabel('Security mode');

  await pressText('Away');
  await pressText('Night');

  expect(
    await fakes.apiServer.waitForRequestBodies('PUT /security-mode'),
  ).toEqual([{ mode: 'night' }]);
});
