import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FakeGateway } from '../test/support/FakeGateway.ts';
import type { Address } from '../test/support/gatewayMessages.ts';
import { generateVisitorImage } from './seedData/generatedImages.ts';
import { seedAddress } from './seedData/seedResidents.ts';

const floorTravelTimeMs = 700;

export async function simulateElevatorTrip(
  gateway: FakeGateway,
  address: Address,
  targetFloor: number,
): Promise<void> {
  for (let currentFloor = 1; currentFloor <= targetFloor; currentFloor++) {
    await sleep(floorTravelTimeMs, undefined, { ref: false });
    const status = currentFloor === targetFloor ? 'arrived' : 'moving';
    await gateway.sendReport(address, {
      type: 'elevatorStatus',
      status,
      currentFloor,
      direction: 'up',
    });
  }
}

export const gatewaySimulations: Record<
  string,
  (gateway: FakeGateway) => Promise<void> | void
> = {
  parcel: gateway =>
    gateway.sendReport(seedAddress, {
      type: 'parcel',
      parcelId: randomUUID(),
      locker: `A-${randomInt(1, 40)}`,
      carrier: '우체국택배',
    }),
  visitor: async gateway => {
    const image = await generateVisitorImage(randomInt(100));
    await gateway.sendReport(seedAddress, {
      type: 'visitor',
      location: 'frontDoor',
      imageBase64: image.toString('base64'),
    });
  },
  vehicle: gateway =>
    gateway.sendReport(seedAddress, {
      type: 'vehicleEntry',
      plate: '152러7391',
    }),
  emergency: gateway =>
    gateway.sendReport(seedAddress, {
      type: 'emergency',
      kind: 'gasLeak',
      room: '주방',
      englishRoom: 'Kitchen',
    }),
  wallpad: gateway => {
    const { power } = gateway.getDevice(seedAddress, 'livingLight').state;
    return gateway.simulateWallpadChange(seedAddress, 'livingLight', {
      power: !power,
    });
  },
  slow: gateway => {
    gateway.delayMs = 15_000;
  },
  down: gateway => {
    gateway.failureMode = 'connectionReset';
  },
  normal: gateway => {
    gateway.delayMs = 0;
    gateway.failureMode = 'none';
  },
};
