import type {
  AutomationAction,
  AutomationCondition,
  DeviceCondition,
  Locale,
} from '../../../../src/api';
import { createI18n } from '../../../../src/i18n/createI18n';
import {
  describeAction,
  describeAutomation,
  describeCondition,
  type TextContext,
} from '../../../../src/screens/resident/automations/automationText';
import {
  buildAirConditioner,
  buildGasValve,
  buildHeating,
  buildLight,
} from '../../../support/deviceBuilders';

const i18n = createI18n();
const devices = [
  buildLight(),
  buildHeating(),
  buildGasValve(),
  buildAirConditioner(),
];
const lightOnAction = { deviceId: 'light', command: { power: true } };
const gasLockAction = { deviceId: 'gasValve', command: { locked: true } };
const heatingOffAction = { deviceId: 'heating', command: { power: false } };
const gasOpenCondition: DeviceCondition = {
  type: 'deviceState',
  deviceId: 'gasValve',
  key: 'locked',
  value: false,
};

function buildContext(locale: Locale): TextContext {
  return { t: i18n.getFixedT(locale), locale, devices };
}

function buildTimeCondition(weekdays: number[]): AutomationCondition {
  return { type: 'time', time: '07:00', weekdays };
}

describe('describeCondition', () => {
  it.each<[Locale, string, AutomationCondition]>([
    ['en', 'Every day at 07:00', buildTimeCondition([1, 2, 3, 4, 5, 6, 7])],
    ['en', 'Weekends at 07:00', buildTimeCondition([7, 6])],
    ['en', 'Mon, Sun at 07:00', buildTimeCondition([7, 1])],
    ['ko', '월, 일 07:00에', buildTimeCondition([7, 1])],
    ['en', 'when the kitchen gas valve is open', gasOpenCondition],
    ['ko', '주방 가스 밸브 ‘열림’ 상태가 되면', gasOpenCondition],
    [
      'en',
      'when the living room light’s brightness is 50%',
      { type: 'deviceState', deviceId: 'light', key: 'brightness', value: 50 },
    ],
    [
      'en',
      'when a removed device changes',
      { ...gasOpenCondition, deviceId: 'removed' },
    ],
    [
      'en',
      'whenever security mode changes',
      { type: 'securityMode', mode: null },
    ],
    ['ko', '방범이 외출 모드로 바뀌면', { type: 'securityMode', mode: 'away' }],
  ])('writes in %s "%s"', (locale, expectedText, condition) => {
    expect(describeCondition(buildContext(locale), condition)).toBe(
      expectedText,
    );
  });
});

describe('describeAction', () => {
  const temperatureAction = {
    deviceId: 'heating',
    command: { targetTemperature: 18 },
  };

  it.each<[Locale, string, AutomationAction]>([
    ['en', 'lock the kitchen gas valve', gasLockAction],
    ['ko', '주방 가스 밸브 잠그기', gasLockAction],
    ['en', 'set the living room heating to 18°C', temperatureAction],
    ['ko', '거실 난방 18°C 설정', temperatureAction],
    [
      'en',
      'turn on the living room air conditioner (mode cool, 24°C)',
      {
        deviceId: 'airConditioner',
        command: { power: true, mode: 'cool', targetTemperature: 24 },
      },
    ],
    [
      'en',
      'control a removed device',
      { ...lightOnAction, deviceId: 'removed' },
    ],
  ])('writes in %s "%s"', (locale, expectedText, action) => {
    expect(describeAction(buildContext(locale), action)).toBe(expectedText);
  });
});

describe('describeAutomation', () => {
  it.each<[Locale, string]>([
    ['en', 'Weekdays at 07:00, turn on the living room light'],
    ['ko', '평일 07:00에 거실 조명 켜기'],
  ])('joins the condition and the action in %s', (locale, expectedText) => {
    const automation = {
      conditions: [buildTimeCondition([1, 2, 3, 4, 5])],
      actions: [lightOnAction],
    };

    expect(describeAutomation(buildContext(locale), automation)).toBe(
      expectedText,
    );
  });

  it.each<[Locale, string]>([
    [
      'en',
      'Weekends at 07:00, if the kitchen gas valve is open, lock the kitchen gas valve',
    ],
    [
      'ko',
      '주말 07:00에 주방 가스 밸브 ‘열림’ 상태일 때 주방 가스 밸브 잠그기',
    ],
  ])(
    'puts the trigger before a device condition in %s',
    (locale, expectedText) => {
      const automation = {
        conditions: [gasOpenCondition, buildTimeCondition([6, 7])],
        actions: [gasLockAction],
      };

      expect(describeAutomation(buildContext(locale), automation)).toBe(
        expectedText,
      );
    },
  );

  it.each<[Locale, RegExp]>([
    ['en', /turn off the living room heating and 1 more$/],
    ['ko', /거실 난방 끄기 외 1개$/],
  ])('counts the actions after the third in %s', (locale, expectedPattern) => {
    const text = describeAutomation(buildContext(locale), {
      conditions: [{ type: 'manual' }],
      actions: [lightOnAction, gasLockAction, heatingOffAction, lightOnAction],
    });

    expect(text).toMatch(expectedPattern);
  });
});
