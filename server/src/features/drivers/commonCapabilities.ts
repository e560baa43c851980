import type { Capability, RangeCapability } from './schemas.ts';

const celsiusUnit = { ko: '°C', en: '°C' };
export const percentUnit = { ko: '%', en: '%' };

export const switchLabels = {
  trueLabel: { ko: '켜짐', en: 'On' },
  falseLabel: { ko: '꺼짐', en: 'Off' },
};

export const autoOption = { value: 'auto', label: { ko: '자동', en: 'Auto' } };
export const pausedOption = {
  value: 'paused',
  label: { ko: '일시정지', en: 'Paused' },
};

export const fanSpeedOptions = [
  { value: 'low', label: { ko: '약풍', en: 'Low' } },
  { value: 'mid', label: { ko: '중풍', en: 'Mid' } },
  { value: 'high', label: { ko: '강풍', en: 'High' } },
];

export const powerCapability: Capability = {
  type: 'boolean',
  key: 'power',
  label: { ko: '전원', en: 'Power' },
  writable: true,
  ...switchLabels,
};

export const targetTemperatureCapability: RangeCapability = {
  type: 'range',
  key: 'targetTemperature',
  label: { ko: '희망 온도', en: 'Target temperature' },
  writable: true,
  min: 5,
  max: 40,
  step: 0.5,
  unit: celsiusUnit,
};

export const currentTemperatureCapability: Capability = {
  type: 'range',
  key: 'currentTemperature',
  label: { ko: '현재 온도', en: 'Current temperature' },
  writable: false,
  min: -10,
  max: 50,
  step: 0.5,
  unit: celsiusUnit,
};
