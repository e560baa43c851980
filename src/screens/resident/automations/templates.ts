import {
  inputLimits,
  type AutomationAction,
  type AutomationCondition,
  type Device,
  type DeviceKind,
  type DeviceState,
} from '../../../api';
import type { Appearance } from '../../../utils/appearances';
import { snapToRange } from '../../../utils/capabilityValues';
import { findCapability } from '../../../utils/deviceText';

export interface AutomationTemplate extends Appearance {
  key: 'leaving' | 'sleep' | 'wakeUp';
  conditions: AutomationCondition[];
  actions: AutomationAction[];
  /** The number of matching devices that exceed the action limit. */
  omittedActionCount: number;
}

function buildActions(
  devices: Device[],
  kind: DeviceKind,
  command: DeviceState,
): AutomationAction[] {
  return devices
    .filter(
      device =>
        device.kind === kind &&
        Object.keys(command).every(key => findCapability(device, key)),
    )
    .map(device => ({ deviceId: device.id, command }));
}

function buildHeatingActions(
  devices: Device[],
  temperatureCelsius: number,
): AutomationAction[] {
  return devices.flatMap(device => {
    const capability = findCapability(device, 'targetTemperature');
    return device.kind === 'heating' && capability?.type === 'range'
      ? {
          deviceId: device.id,
          command: {
            targetTemperature: snapToRange(capability, temperatureCelsius),
          },
        }
      : [];
  });
}

/** Returns the templates that have at least one action for these devices. */
export function buildTemplates(
  devices: Device[],
  hasSecurityMode: boolean,
): AutomationTemplate[] {
  // The gas valve comes first, so that the action limit never omits it.
  const shutdownActions = [
    ...buildActions(devices, 'gasValve', { locked: true }),
    ...buildActions(devices, 'light', { power: false }),
  ];
  const templates: Omit<AutomationTemplate, 'omittedActionCount'>[] = [
    {
      key: 'leaving',
      icon: 'exit-run',
      tone: 'info',
      conditions: [
        hasSecurityMode
          ? { type: 'securityMode', mode: 'away' }
          : { type: 'manual' },
      ],
      actions: [...shutdownActions, ...buildHeatingActions(devices, 18)],
    },
    {
      key: 'sleep',
      icon: 'weather-night',
      tone: 'brand',
      conditions: [{ type: 'manual' }],
      actions: [...shutdownActions, ...buildHeatingActions(devices, 20)],
    },
    {
      key: 'wakeUp',
      icon: 'weather-sunset-up',
      tone: 'warning',
      conditions: [{ type: 'time', time: '07:00', weekdays: [1, 2, 3, 4, 5] }],
      actions: [
        ...buildActions(devices, 'light', { power: true }).slice(0, 1),
        ...buildHeatingActions(devices, 23),
      ],
    },
  ];
  return templates
    .filter(({ actions }) => actions.length > 0)
    .map(template => ({
      ...template,
      actions: template.actions.slice(0, inputLimits.actionCount),
      omittedActionCount: Math.max(
        0,
        template.actions.length - inputLimits.actionCount,
      ),
    }));
}
