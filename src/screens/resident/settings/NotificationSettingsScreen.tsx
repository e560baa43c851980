import { useTranslation } from 'react-i18next';
import { api, type NotificationSettings } from '../../../api';
import {
  InlineMessage,
  ListRow,
  RowGroup,
  ScrollScreen,
  StatusBadge,
  Toggle,
} from '../../../components';
import { useAccount, useWriteAction } from '../../../hooks';
import { hasFeature } from '../../../utils/accountAccess';

function NotificationRow({
  settingKey,
}: {
  settingKey: keyof NotificationSettings;
}) {
  const { t } = useTranslation();
  const { notificationSettings } = useAccount();
  const [updateAccount] = api.useUpdateAccountMutation();
  const updateAction = useWriteAction((isEnabled: boolean) =>
    updateAccount({
      accountUpdate: { notificationSettings: { [settingKey]: isEnabled } },
    }).unwrap(),
  );
  const title = t(`notifications.${settingKey}.title`);
  return (
    <ListRow
      title={title}
      subtitle={t(`notifications.${settingKey}.description`)}
      trailing={
        <Toggle
          label={title}
          value={notificationSettings[settingKey]}
          disabled={updateAction.isDisabled}
          onChange={updateAction.execute}
        />
      }
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <ScrollScreen>
      <RowGroup>
        {hasFeature(account, 'parcel') && (
          <NotificationRow settingKey="parcel" />
        )}
        {hasFeature(account, 'visitorImage') && (
          <NotificationRow settingKey="visitor" />
        )}
        <NotificationRow settingKey="notice" />
        {hasFeature(account, 'emergency') && (
          <ListRow
            title={t('notifications.emergency.title')}
            subtitle={t('notifications.emergency.description')}
            trailing={
              <StatusBadge tone="success" label={t('notifications.alwaysOn')} />
            }
          />
        )}
      </RowGroup>
      <InlineMessage
        title={t('notifications.limitTitle')}
        message={t('notifications.limitMessage')}
      />
    </ScrollScreen>
  );
}
