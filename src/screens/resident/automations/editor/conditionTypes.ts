import type { AutomationCondition } from '../../../../api';
import type { IconName } from '../../../../utils/appearances';

export type ConditionType = AutomationCondition['type'];

export const conditionTypes: ConditionType[] = [
  'time',
  'deviceState',
  'securityMode',
  'manual',
];

export const conditionIcons: Record<ConditionType, IconName> = {
  time: 'clock-outline',
  deviceState: 'toggle-switch-outline',
  securityMode: 'shield-home-outline',
  manual: 'gesture-tap',
};
