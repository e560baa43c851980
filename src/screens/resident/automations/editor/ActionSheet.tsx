import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AutomationAction, Device } from '../../../../api';
import { BottomSheet, Button, InlineMessage } from '../../../../components';
import { useDashboardField, useLocale } from '../../../../hooks';
import { getInitialValue } from '../../../../utils/capabilityValues';
import { getQualifiedDeviceName } from '../../../../utils/deviceText';
import { CommandForm } from './CommandForm';
import { DevicePicker } from './DevicePicker';

interface ActionSheetProps {
  initialAction: AutomationAction | undefined;
  onSave: (action: AutomationAction) => void;
  onClose: () => void;
}

function buildInitialAction(device: Device): AutomationAction | undefined {
  const capability = device.capabilities.find(({ writable }) => writable);
  return (
    capability && {
      deviceId: device.id,
      command: { [capability.key]: getInitialValue(device, capability) },
    }
  );
}

export function ActionSheet({
  initialAction,
  onSave,
  onClose,
}: ActionSheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const devices = useDashboardField('devices') ?? [];
  const [action, setAction] = useState(initialAction);
  const device = devices.find(({ id }) => id === action?.deviceId);

  if (!action || !device) {
    return (
      <BottomSheet
        title={t('automations.editor.selectDevice')}
        onClose={onClose}
      >
        <DevicePicker
          devices={devices.filter(({ capabilities }) =>
            capabilities.some(({ writable }) => writable),
          )}
          onSelect={selectedDevice =>
            setAction(buildInitialAction(selectedDevice))
          }
        />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={getQualifiedDeviceName(device, locale)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => {
            onSave(action);
            onClose();
          }}
        />
      }
    >
      {device.kind === 'gasValve' ? (
        <InlineMessage
          icon="lock-outline"
          title={t('automations.editor.gasLock')}
          message={t('devices.unlockOnSite')}
        />
      ) : (
        <CommandForm
          device={device}
          command={action.command}
          onChange={command => setAction({ ...action, command })}
        />
      )}
    </BottomSheet>
  );
}
