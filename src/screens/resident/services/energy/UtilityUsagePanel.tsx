import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnergyMonth, EnergyReading } from '../../../../api';
import {
  Card,
  Column,
  IconButton,
  InlineMessage,
  ListRow,
  Row,
  RowGroup,
  Typography,
} from '../../../../components';
import { useAppEnvironment, useFormatters, useLocale } from '../../../../hooks';
import { formatInstant } from '../../../../utils/dateTimeFormat';
import { ChangeBadge } from './ChangeBadge';

const comparisonKeys = ['previousMonth', 'previousYear'] as const;

export function UtilityUsagePanel({ months }: { months: EnergyMonth[] }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatNumber } = useFormatters();
  const { BarChart } = useAppEnvironment().nativeServices;
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedMonth = months[selectedIndex];

  const formatMonth = ({ month }: EnergyMonth) =>
    formatInstant(`${month}-01`, locale, {
      timeZone: 'UTC',
      year: 'numeric',
      month: 'long',
    });
  const formatReading = (reading: EnergyReading | null) =>
    reading
      ? `${formatNumber(reading.amount)} ${reading.unit}`
      : t('energy.noReading');

  if (!selectedMonth) {
    return null;
  }
  // Amounts in different units cannot share an axis, so the chart shows one unit and leaves gaps for the rest.
  const chartUnit = (
    selectedMonth.reading ??
    months.filter(month => month.reading).pop()?.reading
  )?.unit;
  const bars = months.map(month => ({
    label: String(Number(month.month.slice(5))),
    accessibilityLabel: `${formatMonth(month)} ${formatReading(month.reading)}`,
    value:
      month.reading && month.reading.unit === chartUnit
        ? month.reading.amount
        : null,
  }));

  return (
    <>
      <Card>
        <Row gap={4}>
          <IconButton
            icon="chevron-left"
            label={t('energy.selectPrevious')}
            disabled={selectedIndex === 0}
            onPress={() => setSelectedIndex(selectedIndex - 1)}
          />
          <Column fill aria-live="polite">
            <Typography variant="detail" align="center">
              {formatMonth(selectedMonth)}
            </Typography>
            <Typography variant="metric" align="center">
              {formatReading(selectedMonth.reading)}
            </Typography>
          </Column>
          <IconButton
            icon="chevron-right"
            label={t('energy.selectNext')}
            disabled={selectedIndex === lastIndex}
            onPress={() => setSelectedIndex(selectedIndex + 1)}
          />
        </Row>
        <BarChart
          bars={bars}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
      {selectedMonth.isPartial && (
        <InlineMessage
          tone="info"
          title={t('energy.partialTitle')}
          message={t('energy.partialMessage')}
        />
      )}
      <RowGroup>
        {comparisonKeys.map(key => {
          const { reading, changePercent } = selectedMonth[key];
          return (
            <ListRow
              key={key}
              title={t(`energy.${key}`)}
              subtitle={formatReading(reading)}
              trailing={
                changePercent !== null && (
                  <ChangeBadge
                    changePercent={changePercent}
                    isPartial={selectedMonth.isPartial}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
