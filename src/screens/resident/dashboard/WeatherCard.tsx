import { useTranslation } from 'react-i18next';
import type { Weather } from '../../../api';
import { Card, IconDisc, IconLabel, TitleRow } from '../../../components';
import type { Appearance } from '../../../utils/appearances';
import { joinDetails } from '../../../utils/text';

const appearances: Record<Weather['condition'], Appearance> = {
  clear: { icon: 'weather-sunny', tone: 'warning' },
  partlyCloudy: { icon: 'weather-partly-cloudy', tone: 'info' },
  cloudy: { icon: 'weather-cloudy', tone: 'brand' },
  rain: { icon: 'weather-pouring', tone: 'info' },
  snow: { icon: 'weather-snowy-heavy', tone: 'info' },
  fog: { icon: 'weather-fog', tone: 'brand' },
  thunderstorm: { icon: 'weather-lightning-rainy', tone: 'brand' },
};

export function WeatherCard({
  weather,
  statusText,
}: {
  weather: Weather | null;
  statusText: string;
}) {
  const { t } = useTranslation();
  return (
    <Card>
      {weather ? (
        <TitleRow
          leading={<IconDisc {...appearances[weather.condition]} />}
          titleVariant="heading"
          title={`${Math.round(weather.temperatureCelsius)}°C ${t(`weather.conditions.${weather.condition}`)}`}
          subtitle={joinDetails([
            weather.humidityPercent !== undefined &&
              t('weather.humidity', {
                percent: Math.round(weather.humidityPercent),
              }),
            weather.airQuality && t(`weather.airQuality.${weather.airQuality}`),
          ])}
        />
      ) : (
        <TitleRow
          leading={<IconDisc icon="weather-cloudy-alert" variant="muted" />}
          titleVariant="rowTitle"
          title={t('weather.unavailable')}
        />
      )}
      {statusText !== '' && (
        <IconLabel icon="home-outline" color="brand" text={statusText} />
      )}
    </Card>
  );
}
