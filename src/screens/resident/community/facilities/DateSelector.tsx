import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, LabeledControl } from '../../../../components';
import { useAppEnvironment, useFormatters, useLocale } from '../../../../hooks';
import { spacing } from '../../../../theme';
import {
  addCalendarDays,
  formatInstant,
} from '../../../../utils/dateTimeFormat';
import { SelectableCell } from './SelectableCell';

const shortcutDayCount = 14;

interface DateSelectorProps {
  today: string;
  selectedDate: string;
  closedDates: string[];
  onSelect: (date: string) => void;
}

export function DateSelector({
  today,
  selectedDate,
  closedDates,
  onSelect,
}: DateSelectorProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatCalendarDate } = useFormatters();
  const { DateTimeInput } = useAppEnvironment().nativeServices;
  const dates = Array.from({ length: shortcutDayCount }, (_value, dayOffset) =>
    addCalendarDays(today, dayOffset),
  );

  return (
    <Column gap={8}>
      <LabeledControl label={t('common.date')}>
        <DateTimeInput
          mode="date"
          label={t('common.date')}
          value={selectedDate}
          minimumDate={today}
          onChange={onSelect}
        />
      </LabeledControl>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {dates.map(date => (
          <SelectableCell
            key={date}
            title={String(Number(date.slice(8)))}
            caption={
              date === today
                ? t('common.today')
                : formatInstant(date, locale, {
                    timeZone: 'UTC',
                    weekday: 'short',
                  })
            }
            accessibilityLabel={formatCalendarDate(date)}
            isSelected={date === selectedDate}
            isMuted={closedDates.includes(date)}
            onPress={() => onSelect(date)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  stripContent: { gap: 6, paddingHorizontal: spacing.gutter },
});
