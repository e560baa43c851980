import type { GatewayDevice } from '../../src/features/devices/gatewaySchemas.ts';

export const livingRoom = { room: '거실', englishRoom: 'Living room' };
export const kitchen = { room: '주방', englishRoom: 'Kitchen' };
export const bedroom = { room: '안방', englishRoom: 'Bedroom' };

/** The devices that FakeGateway gives each household, by externalId. */
const defaultDevices = {
  livingLight: {
    ...livingRoom,
    driver: 'light',
    name: '거실 조명',
    englishName: 'Living room light',
    state: { power: false, brightness: 80 },
  },
  heating: {
    ...livingRoom,
    driver: 'heating',
    name: '난방',
    englishName: 'Heating',
    state: { power: true, targetTemperature: 22, currentTemperature: 21.5 },
  },
  ventilation: {
    ...livingRoom,
    driver: 'ventilation',
    name: '환기',
    englishName: 'Ventilation',
    state: { level: 'off' },
  },
  airConditioner: {
    ...livingRoom,
    driver: 'airConditioner',
    name: '에어컨',
    englishName: 'Air conditioner',
    state: {
      power: false,
      mode: 'cool',
      targetTemperature: 24,
      fanSpeed: 'auto',
      currentTemperature: 21.5,
    },
  },
  gasValve: {
    ...kitchen,
    driver: 'gasValve',
    name: '가스 밸브',
    englishName: 'Gas valve',
    state: { locked: false },
  },
  bedroomLight: {
    ...bedroom,
    driver: 'light',
    name: '안방 조명',
    englishName: 'Bedroom light',
    capabilities: [{ key: 'power' }],
    state: { power: false },
  },
} satisfies Record<string, Omit<GatewayDevice, 'externalId' | 'online'>>;

export type DefaultExternalId = keyof typeof defaultDevices;

export function buildDefaultDevices(): GatewayDevice[] {
  return Object.entries(defaultDevices).map(([externalId, device]) => ({
    ...structuredClone(device),
    externalId,
    online: true,
  }));
}
