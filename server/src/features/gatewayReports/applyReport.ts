import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { removeDeviceFromAutomations } from '../automations/automationChanges.ts';
import { assertFeatureAvailable } from '../complexes/availability.ts';
import { applyDeviceState } from '../devices/applyDeviceState.ts';
import { removeDevice, upsertDevice } from '../devices/deviceInventory.ts';
import { applyElevatorStatus } from '../elevator/elevatorCalls.ts';
import { applyEnergyReport } from '../energy/applyEnergyReport.ts';
import { applyEventReport } from '../events/applyEventReport.ts';
import { featureKeyByEventType } from '../events/eventQueries.ts';
import {
  lockOccupancy,
  type HouseholdScope,
} from '../households/households.ts';
import { applySecurityMode } from '../security/securityMode.ts';
import type { GatewayReport } from './schemas.ts';

async function applyInventoryReport(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
  report: Extract<GatewayReport, { type: 'deviceAdded' | 'deviceRemoved' }>,
): Promise<void> {
  const { household } = scope;
  await lockOccupancy(transaction, household);
  if (report.type === 'deviceAdded') {
    await upsertDevice(dependencies, transaction, scope, report);
  } else {
    const removedDeviceId = await removeDevice(
      transaction,
      household.id,
      report,
    );
    if (removedDeviceId) {
      await removeDeviceFromAutomations(
        transaction,
        household.id,
        removedDeviceId,
      );
    }
  }
  transaction.afterCommit(() =>
    dependencies.realtime.emitEvent(
      `household:${household.id}`,
      'devices:changed',
      {},
    ),
  );
}

export async function applyReport(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
  report: GatewayReport,
): Promise<unknown> {
  const { complex, household } = scope;
  switch (report.type) {
    case 'deviceState':
    case 'deviceOnline':
      return applyDeviceState(dependencies, transaction, scope, {
        source: 'report',
        online: true,
        ...report,
      });
    case 'deviceAdded':
    case 'deviceRemoved':
      return applyInventoryReport(dependencies, transaction, scope, report);
    case 'securityMode':
      assertFeatureAvailable(complex, 'security');
      return applySecurityMode(dependencies, transaction, household, {
        source: 'report',
        ...report,
      });
    case 'elevatorStatus':
      assertFeatureAvailable(complex, 'elevator');
      return applyElevatorStatus(
        dependencies,
        transaction,
        household.id,
        report,
      );
    case 'energyReading':
      assertFeatureAvailable(complex, 'energy');
      return applyEnergyReport(dependencies, transaction, scope, report);
    default:
      assertFeatureAvailable(
        complex,
        report.type === 'parcelCollected'
          ? 'parcel'
          : featureKeyByEventType[report.type],
      );
      if (report.type === 'vehicleEntry') {
        // An entry changes a reservation's status, as a concurrent cancellation does.
        await lockOccupancy(transaction, household);
      }
      return applyEventReport(dependencies, transaction, household.id, report);
  }
}
