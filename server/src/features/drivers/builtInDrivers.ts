import {
  currentTemperatureCapability,
  fanSpeedOptions,
  percentUnit,
  powerCapability,
  switchLabels,
  targetTemperatureCapability,
} from './commonCapabilities.ts';
import type { Driver } from './schemas.ts';

const light: Driver = {
  kind: 'light',
  name: { ko: '조명', en: 'Light' },
  statusRule: { key: 'power', activeValues: [true], detailKeys: [] },
  capabilities: [
    powerCapability,
    {
      type: 'range',
      key: 'brightness',
      label: { ko: '밝기', en: 'Brightness' },
      writable: true,
      min: 0,
      max: 100,
      step: 1,
      unit: percentUnit,
    },
  ],
};

const heating: Driver = {
  kind: 'heating',
  name: { ko: '난방', en: 'Heating' },
  statusRule: {
    key: 'power',
    activeValues: [true],
    detailKeys: ['targetTemperature'],
  },
  capabilities: [
    powerCapability,
    targetTemperatureCapability,
    currentTemperatureCapability,
  ],
};

const ventilation: Driver = {
  kind: 'ventilation',
  name: { ko: '환기', en: 'Ventilation' },
  statusRule: {
    key: 'level',
    activeValues: ['low', 'mid', 'high'],
    detailKeys: [],
  },
  capabilities: [
    {
      type: 'enum',
      key: 'level',
      label: { ko: '풍량', en: 'Level' },
      writable: true,
      options: [
        { value: 'off', label: switchLabels.falseLabel },
        ...fanSpeedOptions,
      ],
    },
  ],
};

const gasValve: Driver = {
  kind: 'gasValve',
  name: { ko: '가스 밸브', en: 'Gas valve' },
  statusRule: { key: 'locked', activeValues: [false], detailKeys: [] },
  capabilities: [
    {
      type: 'boolean',
      key: 'locked',
      label: { ko: '밸브', en: 'Valve' },
      writable: true,
      trueLabel: { ko: '잠김', en: 'Locked' },
      falseLabel: { ko: '열림', en: 'Open' },
    },
  ],
};

export const builtInDrivers = { light, heating, ventilation, gasValve };
