import type { Device } from '../../../../src/api';
import { buildTemplates } from '../../../../src/screens/resident/automations/templates';
import {
  buildAirConditioner,
  buildGasValve,
  buildHeating,
  buildLight,
  buildLights,
  temperatureCapability,
} from '../../../support/deviceBuilders';

function buildLeavingTemplate(devices: Device[], hasSecurityMode = true) {
  return buildTemplates(devices, hasSecurityMode).find(
    template => template.key === 'leaving',
  );
}

describe('the leaving template', () => {
  it('locks the gas valve, turns lights off and lowers the heating', () => {
    const template = buildLeavingTemplate([
      buildLight(),
      buildHeating(),
      buildAirConditioner(),
      buildGasValve(),
    ]);

    expect(template?.actions).toEqual([
      { deviceId: 'gasValve', command: { locked: true } },
      { deviceId: 'light', command: { power: false } },
      { deviceId: 'heating', command: { targetTemperature: 18 } },
    ]);
  });

  it('is triggered by the away mode', () => {
    expect(buildLeavingTemplate([buildLight()])?.conditions).toEqual([
      { type: 'securityMode', mode: 'away' },
    ]);
  });

  it('is manual in a complex without security mode', () => {
    expect(buildLeavingTemplate([buildLight()], false)?.conditions).toEqual([
      { type: 'manual' },
    ]);
  });

  it.each([
    [20, { min: 20, max: 30, step: 1 }],
    [16, { min: 5, max: 16, step: 1 }],
    [20, { min: 10, max: 30, step: 5 }],
  ])('snaps 18°C to %d for the range %j', (expectedTemperature, range) => {
    const heating = buildHeating({
      capabilities: [{ ...temperatureCapability, ...range }],
    });

    expect(buildLeavingTemplate([heating])?.actions[0]?.command).toEqual({
      targetTemperature: expectedTemperature,
    });
  });

  it('keeps 10 of 13 actions and counts the omitted ones', () => {
    const template = buildLeavingTemplate(buildLights(13));

    expect(template?.actions).toHaveLength(10);
    expect(template?.omittedActionCount).toBe(3);
  });

  it('keeps the gas valve when the action limit is exceeded', () => {
    const template = buildLeavingTemplate([
      ...buildLights(12),
      buildGasValve(),
    ]);

    expect(template?.actions).toContainEqual({
      deviceId: 'gasValve',
      command: { locked: true },
    });
  });
});

it('omits a template that has no action for the devices', () => {
  const templates = buildTemplates([buildGasValve()], true);

  expect(templates.map(template => template.key)).toEqual(['leaving', 'sleep']);
});
