import { useTranslation } from 'react-i18next';
import { useDashboardField } from '../hooks';
import { InlineMessage } from './InlineMessage';

/** Renders only while the complex's gateway is unreachable. */
export function GatewayOfflineMessage() {
  const { t } = useTranslation();
  return useDashboardField('gatewayOnline') === false ? (
    <InlineMessage
      tone="warning"
      icon="lan-disconnect"
      title={t('dashboard.gatewayOfflineTitle')}
      message={t('dashboard.gatewayOfflineMessage')}
    />
  ) : null;
}
