import {
  autoOption,
  currentTemperatureCapability,
  fanSpeedOptions,
  pausedOption,
  percentUnit,
  powerCapability,
  switchLabels,
  targetTemperatureCapability,
} from './commonCapabilities.ts';
import type { Capability, Driver } from './schemas.ts';

const fanSpeedCapability: Capability = {
  type: 'enum',
  key: 'fanSpeed',
  label: { ko: '풍량', en: 'Fan speed' },
  writable: true,
  options: [autoOption, ...fanSpeedOptions],
};

const airConditioner: Driver = {
  kind: 'appliance',
  name: { ko: '에어컨', en: 'Air conditioner' },
  statusRule: {
    key: 'power',
    activeValues: [true],
    detailKeys: ['mode', 'targetTemperature'],
  },
  capabilities: [
    powerCapability,
    {
      type: 'enum',
      key: 'mode',
      label: { ko: '운전 모드', en: 'Mode' },
      writable: true,
      options: [
        autoOption,
        { value: 'cool', label: { ko: '냉방', en: 'Cool' } },
        { value: 'dry', label: { ko: '제습', en: 'Dry' } },
        { value: 'fan', label: { ko: '송풍', en: 'Fan' } },
      ],
    },
    { ...targetTemperatureCapability, min: 16, max: 30, step: 1 },
    fanSpeedCapability,
    currentTemperatureCapability,
  ],
};

const airPurifier: Driver = {
  kind: 'appliance',
  name: { ko: '공기청정기', en: 'Air purifier' },
  statusRule: { key: 'power', activeValues: [true], detailKeys: ['fanSpeed'] },
  capabilities: [
    powerCapability,
    fanSpeedCapability,
    {
      type: 'range',
      key: 'pm25',
      label: { ko: '초미세먼지', en: 'Fine dust (PM2.5)' },
      writable: false,
      min: 0,
      max: 500,
      step: 1,
      unit: { ko: 'µg/m³', en: ' µg/m³' },
    },
    {
      type: 'range',
      key: 'filterLife',
      label: { ko: '필터 잔량', en: 'Filter life' },
      writable: false,
      min: 0,
      max: 100,
      step: 1,
      unit: percentUnit,
    },
  ],
};

const washer: Driver = {
  kind: 'appliance',
  name: { ko: '세탁기', en: 'Washer' },
  statusRule: {
    key: 'operation',
    activeValues: ['running'],
    detailKeys: ['operation', 'remainingMinutes'],
  },
  capabilities: [
    {
      type: 'enum',
      key: 'operation',
      label: { ko: '동작', en: 'Cycle' },
      writable: true,
      options: [
        { value: 'stopped', label: { ko: '정지', en: 'Stopped' } },
        { value: 'running', label: { ko: '작동', en: 'Running' } },
        pausedOption,
      ],
    },
    {
      type: 'range',
      key: 'remainingMinutes',
      label: { ko: '남은 시간', en: 'Time left' },
      writable: false,
      min: 0,
      max: 300,
      step: 1,
      unit: { ko: '분', en: ' min' },
    },
  ],
};

const dryer: Driver = { ...washer, name: { ko: '건조기', en: 'Dryer' } };

const refrigerator: Driver = {
  kind: 'appliance',
  name: { ko: '냉장고', en: 'Refrigerator' },
  statusRule: { key: 'doorOpen', activeValues: [true], detailKeys: [] },
  capabilities: [
    {
      ...targetTemperatureCapability,
      key: 'fridgeTemperature',
      label: { ko: '냉장실', en: 'Fridge' },
      min: 1,
      max: 7,
      step: 1,
    },
    {
      ...targetTemperatureCapability,
      key: 'freezerTemperature',
      label: { ko: '냉동실', en: 'Freezer' },
      min: -23,
      max: -15,
      step: 1,
    },
    {
      type: 'boolean',
      key: 'quickFreeze',
      label: { ko: '급속 냉동', en: 'Quick freeze' },
      writable: true,
      ...switchLabels,
    },
    {
      type: 'boolean',
      key: 'doorOpen',
      label: { ko: '문', en: 'Door' },
      writable: false,
      trueLabel: { ko: '열림', en: 'Open' },
      falseLabel: { ko: '닫힘', en: 'Closed' },
    },
  ],
};

const robotVacuum: Driver = {
  kind: 'appliance',
  name: { ko: '로봇청소기', en: 'Robot vacuum' },
  statusRule: { key: 'operation', activeValues: ['cleaning'], detailKeys: [] },
  capabilities: [
    {
      type: 'enum',
      key: 'operation',
      label: { ko: '동작', en: 'Activity' },
      writable: true,
      options: [
        { value: 'docked', label: { ko: '충전', en: 'Docked' } },
        { value: 'cleaning', label: { ko: '청소', en: 'Cleaning' } },
        pausedOption,
      ],
    },
    {
      type: 'range',
      key: 'battery',
      label: { ko: '배터리', en: 'Battery' },
      writable: false,
      min: 0,
      max: 100,
      step: 1,
      unit: percentUnit,
    },
  ],
};

export const applianceDrivers = {
  airConditioner,
  airPurifier,
  washer,
  dryer,
  refrigerator,
  robotVacuum,
};
