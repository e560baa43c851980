import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../../api';
import { GatewayOfflineMessage, InlineMessage } from '../../../components';
import { describeHouseholdStatus } from './describeHouseholdStatus';
import { EventCards } from './EventCards';
import { QuickActions } from './QuickActions';
import { WeatherCard } from './WeatherCard';

export function DashboardSummary({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GatewayOfflineMessage />
      {dashboard.pendingMemberCount > 0 && (
        <InlineMessage
          tone="info"
          icon="account-plus-outline"
          title={t('dashboard.joinRequests', {
            count: dashboard.pendingMemberCount,
          })}
          onPress={() => navigation.navigate('Members')}
        />
      )}
      <WeatherCard
        weather={dashboard.weather}
        statusText={describeHouseholdStatus(t, dashboard.devices)}
      />
      <EventCards
        waitingParcelCount={dashboard.waitingParcelCount}
        visitors={dashboard.visitors}
        vehicleEntries={dashboard.vehicleEntries}
      />
      <QuickActions
        security={dashboard.security}
        elevator={dashboard.elevator}
      />
    </>
  );
}
