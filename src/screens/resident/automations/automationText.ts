import type { TFunction } from 'i18next';
import type {
  AutomationAction,
  AutomationCondition,
  AutomationInput,
  Device,
  DeviceCondition,
  DeviceState,
  Locale,
  TimeCondition,
} from '../../../api';
import { formatWeekday } from '../../../utils/dateTimeFormat';
import {
  describeValues,
  findCapability,
  formatCapabilityValue,
  getQualifiedDeviceName,
} from '../../../utils/deviceText';
import { capitalizeText, decapitalizeText } from '../../../utils/text';

export interface TextContext {
  t: TFunction;
  locale: Locale;
  devices: Device[];
}

const maxListedActionCount = 3;

const namedWeekdaySets: Record<string, 'everyDay' | 'weekdays' | 'weekends'> = {
  '1234567': 'everyDay',
  '12345': 'weekdays',
  '67': 'weekends',
};

function describeTimeCondition(
  { t, locale }: TextContext,
  { time, weekdays }: TimeCondition,
): string {
  const sortedWeekdays = [...weekdays].sort();
  const setName = namedWeekdaySets[sortedWeekdays.join('')];
  const days = setName
    ? t(`automations.days.${setName}`)
    : sortedWeekdays.map(weekday => formatWeekday(weekday, locale)).join(', ');
  return t('automations.sentence.time', { days, time });
}

/** `the living room light is on` */
export function describeDeviceClause(
  { t, locale, devices }: TextContext,
  { deviceId, key, value }: DeviceCondition,
): string {
  const device = devices.find(({ id }) => id === deviceId);
  const capability = device && findCapability(device, key);
  if (!device || !capability) {
    return t('automations.sentence.removedDeviceState');
  }
  return t(
    key === device.statusRule.key
      ? 'automations.sentence.mainState'
      : 'automations.sentence.state',
    {
      device: decapitalizeText(getQualifiedDeviceName(device, locale)),
      capability: decapitalizeText(capability.label[locale]),
      value: decapitalizeText(formatCapabilityValue(capability, value, locale)),
    },
  );
}

export function describeCondition(
  context: TextContext,
  condition: AutomationCondition,
): string {
  const { t } = context;
  switch (condition.type) {
    case 'time':
      return describeTimeCondition(context, condition);
    case 'deviceState':
      return t('automations.sentence.when', {
        clauses: describeDeviceClause(context, condition),
      });
    case 'securityMode':
      return t(`automations.sentence.securityModes.${condition.mode ?? 'any'}`);
    case 'manual':
      return t('automations.sentence.manual');
  }
}

function describeConditions(
  context: TextContext,
  conditions: AutomationCondition[],
): string {
  const { t } = context;
  const trigger = conditions.find(
    condition => condition.type !== 'deviceState',
  );
  const clauses = conditions
    .filter(condition => condition.type === 'deviceState')
    .map(condition => describeDeviceClause(context, condition))
    .join(t('automations.sentence.clauseSeparator'));
  if (!trigger) {
    return t('automations.sentence.when', { clauses });
  }
  const triggerText = describeCondition(context, trigger);
  return clauses
    ? t('automations.sentence.triggerWithClauses', {
        trigger: triggerText,
        clauses,
      })
    : triggerText;
}

/** A device's only adjustable number needs no label: `18°C`, but `freezer temperature -19°C`. */
function describeSettings(
  device: Device,
  values: DeviceState,
  locale: Locale,
): string {
  const ranges = device.capabilities.filter(
    ({ type, writable }) => type === 'range' && writable,
  );
  return Object.entries(values)
    .map(([key, value]) =>
      ranges.length === 1 && ranges[0]?.key === key
        ? formatCapabilityValue(ranges[0], value, locale)
        : decapitalizeText(describeValues(device, { [key]: value }, locale)),
    )
    .join(', ');
}

export function describeAction(
  { t, locale, devices }: TextContext,
  { deviceId, command }: AutomationAction,
): string {
  const device = devices.find(({ id }) => id === deviceId);
  if (!device) {
    return t('automations.sentence.removedDeviceAction');
  }
  const { power, ...values } = command;
  const parameters = {
    device: decapitalizeText(getQualifiedDeviceName(device, locale)),
    settings: describeSettings(device, values, locale),
  };
  if (device.kind === 'gasValve') {
    return t('automations.sentence.lock', parameters);
  }
  if (power === undefined) {
    return t('automations.sentence.set', parameters);
  }
  const powerText = t(
    power ? 'automations.sentence.turnOn' : 'automations.sentence.turnOff',
    parameters,
  );
  return parameters.settings
    ? `${powerText} (${parameters.settings})`
    : powerText;
}

/** `Weekdays at 07:00, turn on the living room light` */
export function describeAutomation(
  context: TextContext,
  { conditions, actions }: Omit<AutomationInput, 'name'>,
): string {
  const { t } = context;
  const listedActions = actions
    .slice(0, maxListedActionCount)
    .map(action => describeAction(context, action))
    .join(', ');
  const otherCount = actions.length - maxListedActionCount;
  return capitalizeText(
    t('automations.sentence.whole', {
      conditions: describeConditions(context, conditions),
      actions:
        otherCount > 0
          ? t('automations.sentence.otherActions', {
              actions: listedActions,
              otherCount,
            })
          : listedActions,
    }),
  );
}
