import { useTranslation } from 'react-i18next';
import type { Device, DeviceState } from '../../../../api';
import {
  Button,
  CapabilityControl,
  Card,
  IconButton,
  TitleRow,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { getInitialValue } from '../../../../utils/capabilityValues';
import { decapitalizeText } from '../../../../utils/text';

interface CommandFormProps {
  device: Device;
  command: DeviceState;
  onChange: (command: DeviceState) => void;
}

/** A capability that the command omits keeps its value when the action runs. */
export function CommandForm({ device, command, onChange }: CommandFormProps) {
  const { t } = useTranslation();
  const locale = useLocale();

  return device.capabilities
    .filter(({ writable }) => writable)
    .map(capability => {
      const { key } = capability;
      const label = capability.label[locale];
      const { [key]: value, ...otherValues } = command;
      return value === undefined ? (
        <Button
          key={key}
          variant="dashed"
          icon="plus"
          label={t('automations.editor.addSetting', {
            setting: decapitalizeText(label),
          })}
          onPress={() =>
            onChange({ ...command, [key]: getInitialValue(device, capability) })
          }
        />
      ) : (
        <Card key={key}>
          <TitleRow
            titleVariant="rowTitle"
            title={label}
            trailing={
              Object.keys(otherValues).length > 0 && (
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('common.removeItem', { item: label })}
                  onPress={() => onChange(otherValues)}
                />
              )
            }
          />
          <CapabilityControl
            capability={capability}
            value={value}
            onChange={newValue => onChange({ ...command, [key]: newValue })}
          />
        </Card>
      );
    });
}
