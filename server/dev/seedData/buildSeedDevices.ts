import type { GatewayDevice } from '../../src/features/devices/gatewaySchemas.ts';
import {
  bedroom,
  buildDefaultDevices,
  kitchen,
  livingRoom,
} from '../../test/support/gatewayDevices.ts';

const utilityRoom = { room: '다용도실', englishRoom: 'Utility room' };

export function buildSeedDevices(): GatewayDevice[] {
  return [
    ...buildDefaultDevices(),
    {
      ...livingRoom,
      externalId: 'airPurifier',
      driver: 'airPurifier',
      name: '공기청정기',
      englishName: 'Air purifier',
      online: true,
      state: { power: true, fanSpeed: 'auto', pm25: 12, filterLife: 64 },
    },
    {
      ...livingRoom,
      externalId: 'robotVacuum',
      driver: 'robotVacuum',
      name: '로봇청소기',
      englishName: 'Robot vacuum',
      online: true,
      state: { operation: 'docked', battery: 100 },
    },
    {
      ...kitchen,
      externalId: 'kitchenLight',
      driver: 'light',
      name: '주방 조명',
      englishName: 'Kitchen light',
      online: true,
      state: { power: true, brightness: 100 },
    },
    {
      ...kitchen,
      externalId: 'diningLight',
      driver: 'light',
      name: '식탁 조명',
      englishName: 'Dining light',
      online: true,
      state: { power: true, brightness: 60 },
    },
    {
      ...kitchen,
      externalId: 'refrigerator',
      driver: 'refrigerator',
      name: '냉장고',
      englishName: 'Refrigerator',
      online: true,
      state: {
        fridgeTemperature: 3,
        freezerTemperature: -19,
        quickFreeze: false,
        doorOpen: false,
      },
    },
    {
      ...bedroom,
      externalId: 'bedroomHeating',
      driver: 'heating',
      name: '안방 난방',
      englishName: 'Bedroom heating',
      online: true,
      capabilities: [
        { key: 'power' },
        { key: 'targetTemperature', min: 10, max: 30, step: 1 },
        { key: 'currentTemperature' },
      ],
      state: { power: false, targetTemperature: 21, currentTemperature: 20 },
    },
    {
      ...utilityRoom,
      externalId: 'washer',
      driver: 'washer',
      name: '세탁기',
      englishName: 'Washer',
      online: true,
      state: { operation: 'running', remainingMinutes: 35 },
    },
    {
      ...utilityRoom,
      externalId: 'dryer',
      driver: 'dryer',
      name: '건조기',
      englishName: 'Dryer',
      online: false,
      state: { operation: 'stopped', remainingMinutes: 0 },
    },
  ];
}
