import type {
  BooleanCapability,
  Device,
  EnumCapability,
  RangeCapability,
} from '../../src/api';

export const powerCapability: BooleanCapability = {
  type: 'boolean',
  key: 'power',
  label: { ko: '전원', en: 'Power' },
  writable: true,
  trueLabel: { ko: '켜짐', en: 'On' },
  falseLabel: { ko: '꺼짐', en: 'Off' },
};

export const temperatureCapability: RangeCapability = {
  type: 'range',
  key: 'targetTemperature',
  label: { ko: '희망 온도', en: 'Target temperature' },
  unit: { ko: '°C', en: '°C' },
  min: 5,
  max: 40,
  step: 0.5,
  writable: true,
};

const brightnessCapability: RangeCapability = {
  type: 'range',
  key: 'brightness',
  label: { ko: '밝기', en: 'Brightness' },
  unit: { ko: '%', en: '%' },
  min: 0,
  max: 100,
  step: 1,
  writable: true,
};

export const levelCapability: EnumCapability = {
  type: 'enum',
  key: 'level',
  label: { ko: '풍량', en: 'Level' },
  options: [
    { value: 'off', label: { ko: '꺼짐', en: 'Off' } },
    { value: 'low', label: { ko: '약', en: 'Low' } },
    { value: 'mid', label: { ko: '중', en: 'Mid' } },
    { value: 'high', label: { ko: '강', en: 'High' } },
  ],
  writable: true,
};

const commonFields = {
  room: '거실',
  englishRoom: 'Living room',
  online: true,
  updatedAt: '2024-03-03T22:00:00.000Z',
  version: 1,
};

export function buildLight(overrides: Partial<Device> = {}): Device {
  return {
    ...commonFields,
    id: 'light',
    kind: 'light',
    driver: 'light',
    name: '거실 조명',
    englishName: 'Living room light',
    capabilities: [powerCapability, brightnessCapability],
    statusRule: { key: 'power', activeValues: [true], detailKeys: [] },
    state: { power: false, brightness: 80 },
    ...overrides,
  };
}

export function buildLights(lightCount: number): Device[] {
  return Array.from({ length: lightCount }, (_value, index) =>
    buildLight({ id: `light-${index}`, englishName: `Light ${index}` }),
  );
}

export function buildHeating(overrides: Partial<Device> = {}): Device {
  return {
    ...commonFields,
    id: 'heating',
    kind: 'heating',
    driver: 'heating',
    name: '난방',
    englishName: 'Heating',
    capabilities: [
      powerCapability,
      temperatureCapability,
      {
        ...temperatureCapability,
        key: 'currentTemperature',
        label: { ko: '현재 온도', en: 'Current temperature' },
        writable: false,
      },
    ],
    statusRule: {
      key: 'power',
      activeValues: [true],
      detailKeys: ['targetTemperature'],
    },
    state: { power: true, targetTemperature: 22, currentTemperature: 19.5 },
    ...overrides,
  };
}

export function buildVentilation(overrides: Partial<Device> = {}): Device {
  return {
    ...commonFields,
    id: 'ventilation',
    kind: 'ventilation',
    driver: 'ventilation',
    name: '환기',
    englishName: 'Ventilation',
    capabilities: [levelCapability],
    statusRule: {
      key: 'level',
      activeValues: ['low', 'mid', 'high'],
      detailKeys: [],
    },
    state: { level: 'low' },
    ...overrides,
  };
}

export function buildGasValve(overrides: Partial<Device> = {}): Device {
  return {
    ...commonFields,
    id: 'gasValve',
    kind: 'gasValve',
    driver: 'gasValve',
    room: '주방',
    englishRoom: 'Kitchen',
    name: '가스 밸브',
    englishName: 'Gas valve',
    capabilities: [
      {
        ...powerCapability,
        key: 'locked',
        label: { ko: '밸브', en: 'Valve' },
        trueLabel: { ko: '잠김', en: 'Locked' },
        falseLabel: { ko: '열림', en: 'Open' },
      },
    ],
    statusRule: { key: 'locked', activeValues: [false], detailKeys: [] },
    state: { locked: false },
    ...overrides,
  };
}

export function buildAirConditioner(overrides: Partial<Device> = {}): Device {
  return {
    ...commonFields,
    id: 'airConditioner',
    kind: 'appliance',
    driver: 'airConditioner',
    name: '에어컨',
    englishName: 'Air conditioner',
    capabilities: [
      powerCapability,
      {
        type: 'enum',
        key: 'mode',
        label: { ko: '모드', en: 'Mode' },
        options: [
          { value: 'cool', label: { ko: '냉방', en: 'Cool' } },
          { value: 'dry', label: { ko: '제습', en: 'Dry' } },
        ],
        writable: true,
      },
      { ...temperatureCapability, min: 18, max: 30, step: 1 },
    ],
    statusRule: {
      key: 'power',
      activeValues: [true],
      detailKeys: ['mode', 'targetTemperature'],
    },
    state: { power: true, mode: 'cool', targetTemperature: 24 },
    ...overrides,
  };
}
