import { getSuccessBody } from '../../server/test/support/apiClient.ts';
import type { TestResident } from '../../server/test/support/factories.ts';
import {
  reportVisitorImage,
  reserveVisitorCar,
  sampleReports,
  sendReport,
} from '../../server/test/support/serviceRequests.ts';
import type { TestEnvironment } from '../../server/test/support/TestEnvironment.ts';

/** Creates one record in each list of the Services tab. */
export async function createServiceRecords(
  environment: TestEnvironment,
  resident: TestResident,
): Promise<void> {
  await getSuccessBody(reserveVisitorCar(resident));
  await reportVisitorImage(resident);
  await sendReport(resident, sampleReports.parcel);
  await sendReport(resident, sampleReports.vehicleEntry);
  await sendReport(resident, sampleReports.energyReading);
  await sendReport(resident, sampleReports.emergency);
  await sendReport(resident, sampleReports.deviceState);
  await environment.waitForJobs();
}
