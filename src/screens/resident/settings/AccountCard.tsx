import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Row,
  StatusBadge,
  TitleRow,
  Typography,
} from '../../../components';
import { useAccount } from '../../../hooks';
import { joinDetails } from '../../../utils/text';

export function AccountCard() {
  const { t } = useTranslation();
  const { displayName, email, complex, membership, isManager } = useAccount();
  return (
    <Card>
      <TitleRow
        leading={<Avatar name={displayName} size={56} />}
        titleVariant="heading"
        title={displayName}
        subtitle={email}
      />
      {complex && (
        <Row wrap gap={8}>
          {membership?.status === 'active' && (
            <StatusBadge label={t(`roles.${membership.role}`)} />
          )}
          {isManager && <StatusBadge tone="info" label={t('roles.manager')} />}
          <Typography variant="detail" color="textPrimary">
            {joinDetails([
              complex.name,
              membership && t('household.address', membership),
            ])}
          </Typography>
        </Row>
      )}
    </Card>
  );
}
