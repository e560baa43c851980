import { useTranslation } from 'react-i18next';
import type {
  AutomationCondition,
  DeviceCondition,
  TimeCondition,
} from '../../../../api';
import {
  CapabilityControl,
  Card,
  Chip,
  ChoiceCard,
  ErrorText,
  InlineMessage,
  LabeledControl,
  Row,
  Typography,
} from '../../../../components';
import {
  useAppEnvironment,
  useDashboardField,
  useLocale,
} from '../../../../hooks';
import { getInitialValue } from '../../../../utils/capabilityValues';
import { formatWeekday } from '../../../../utils/dateTimeFormat';
import {
  findCapability,
  getQualifiedDeviceName,
} from '../../../../utils/deviceText';
import { capitalizeText } from '../../../../utils/text';

const allWeekdays = [1, 2, 3, 4, 5, 6, 7];
const triggerModes = ['away', 'night', 'off', null] as const;

interface ConditionFormProps<Condition> {
  condition: Condition;
  onChange: (condition: AutomationCondition) => void;
}

function TimeConditionForm({
  condition,
  onChange,
}: ConditionFormProps<TimeCondition>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { DateTimeInput } = useAppEnvironment().nativeServices;
  const { time, weekdays } = condition;

  function toggleWeekday(weekday: number) {
    onChange({
      ...condition,
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    });
  }

  return (
    <Card>
      <LabeledControl label={t('common.time')}>
        <DateTimeInput
          mode="time"
          label={t('common.time')}
          value={time}
          onChange={newTime => onChange({ ...condition, time: newTime })}
        />
      </LabeledControl>
      <Typography variant="rowTitle">
        {t('automations.editor.weekdays')}
      </Typography>
      <Row wrap gap={6}>
        {allWeekdays.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, locale)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
      {weekdays.length === 0 && (
        <ErrorText message={t('errors.weekdays_required')} />
      )}
    </Card>
  );
}

function DeviceConditionForm({
  condition,
  onChange,
}: ConditionFormProps<DeviceCondition>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const device = useDashboardField('devices')?.find(
    ({ id }) => id === condition.deviceId,
  );
  if (!device) {
    return (
      <InlineMessage
        tone="warning"
        title={t('automations.editor.deviceRemoved')}
      />
    );
  }
  const selectedCapability = findCapability(device, condition.key);
  return (
    <Card>
      <Typography variant="section">
        {getQualifiedDeviceName(device, locale)}
      </Typography>
      {device.capabilities.length > 1 && (
        <Row role="radiogroup" wrap gap={6}>
          {device.capabilities.map(capability => (
            <Chip
              key={capability.key}
              label={capability.label[locale]}
              isSelected={capability === selectedCapability}
              onPress={() =>
                onChange({
                  ...condition,
                  key: capability.key,
                  value: getInitialValue(device, capability),
                })
              }
            />
          ))}
        </Row>
      )}
      {selectedCapability && (
        <CapabilityControl
          key={selectedCapability.key}
          capability={selectedCapability}
          value={condition.value}
          onChange={value => onChange({ ...condition, value })}
        />
      )}
    </Card>
  );
}

export function ConditionForm({
  condition,
  onChange,
}: ConditionFormProps<AutomationCondition>) {
  const { t } = useTranslation();
  switch (condition.type) {
    case 'time':
      return <TimeConditionForm condition={condition} onChange={onChange} />;
    case 'deviceState':
      return <DeviceConditionForm condition={condition} onChange={onChange} />;
    case 'securityMode':
      return triggerModes.map(mode => (
        <ChoiceCard
          key={mode ?? 'any'}
          title={capitalizeText(
            t(`automations.sentence.securityModes.${mode ?? 'any'}`),
          )}
          isSelected={mode === condition.mode}
          onPress={() => onChange({ ...condition, mode })}
        />
      ));
    case 'manual':
      return (
        <InlineMessage
          icon="gesture-tap"
          title={t('automations.conditionTypes.manual.description')}
        />
      );
  }
}
