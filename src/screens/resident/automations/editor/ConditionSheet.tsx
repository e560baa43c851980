import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AutomationCondition, Device } from '../../../../api';
import {
  BottomSheet,
  Button,
  IconDisc,
  ListRow,
  RowGroup,
} from '../../../../components';
import { useDashboardField } from '../../../../hooks';
import { getInitialValue } from '../../../../utils/capabilityValues';
import { findCapability } from '../../../../utils/deviceText';
import { ConditionForm } from './ConditionForm';
import {
  conditionIcons,
  conditionTypes,
  type ConditionType,
} from './conditionTypes';
import { DevicePicker } from './DevicePicker';

interface ConditionSheetProps {
  initialCondition: AutomationCondition | undefined;
  onSave: (condition: AutomationCondition) => void;
  onClose: () => void;
}

const initialConditions: Partial<Record<ConditionType, AutomationCondition>> = {
  time: { type: 'time', time: '07:00', weekdays: [1, 2, 3, 4, 5] },
  securityMode: { type: 'securityMode', mode: 'away' },
  manual: { type: 'manual' },
};

function buildDeviceCondition(device: Device): AutomationCondition | undefined {
  const capability =
    findCapability(device, device.statusRule.key) ?? device.capabilities[0];
  return (
    capability && {
      type: 'deviceState',
      deviceId: device.id,
      key: capability.key,
      value: getInitialValue(device, capability),
    }
  );
}

export function ConditionSheet({
  initialCondition,
  onSave,
  onClose,
}: ConditionSheetProps) {
  const { t } = useTranslation();
  const devices = useDashboardField('devices') ?? [];
  const hasSecurityMode = Boolean(useDashboardField('security'));
  const [selectedType, setSelectedType] = useState(initialCondition?.type);
  const [condition, setCondition] = useState(initialCondition);

  if (!selectedType) {
    return (
      <BottomSheet
        title={t('automations.editor.addCondition')}
        onClose={onClose}
      >
        <RowGroup>
          {conditionTypes
            .filter(type => type !== 'securityMode' || hasSecurityMode)
            .map(type => (
              <ListRow
                key={type}
                leading={<IconDisc icon={conditionIcons[type]} />}
                title={t(`automations.conditionTypes.${type}.name`)}
                subtitle={t(`automations.conditionTypes.${type}.description`)}
                onPress={() => {
                  setSelectedType(type);
                  setCondition(initialConditions[type]);
                }}
              />
            ))}
        </RowGroup>
      </BottomSheet>
    );
  }
  if (!condition) {
    return (
      <BottomSheet
        title={t('automations.editor.selectDevice')}
        onClose={onClose}
      >
        <DevicePicker
          devices={devices}
          onSelect={device => setCondition(buildDeviceCondition(device))}
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={t(`automations.conditionTypes.${condition.type}.name`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={
            condition.type === 'time' && condition.weekdays.length === 0
          }
          onPress={() => {
            onSave(condition);
            onClose();
          }}
        />
      }
    >
      <ConditionForm condition={condition} onChange={setCondition} />
    </BottomSheet>
  );
}
