import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FacilityList,
  PendingApprovalMessage,
} from '../../../../components';
import { useAccount } from '../../../../hooks';
import { isActiveResident } from '../../../../utils/accountAccess';

export function FacilitySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FacilityList
      header={
        isActiveResident(useAccount()) ? (
          <Button
            variant="tinted"
            icon="calendar-check-outline"
            label={t('titles.Bookings')}
            onPress={() => navigation.navigate('Bookings')}
          />
        ) : (
          <PendingApprovalMessage />
        )
      }
      onSelect={facility =>
        navigation.navigate('FacilityDetail', { facilityId: facility.id })
      }
    />
  );
}
