import { api } from '../../../../api';
import {
  EditHeaderButton,
  NotFoundState,
  QueryContent,
} from '../../../../components';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { BookingForm } from './BookingForm';

export function FacilityDetailScreen({
  route,
  navigation,
}: ScreenProps<'FacilityDetail'>) {
  return (
    <QueryContent query={api.useListFacilitiesQuery()}>
      {facilities => {
        const facility = facilities.find(
          ({ id }) => id === route.params.facilityId,
        );
        return facility ? (
          <>
            <EditHeaderButton
              onPress={() =>
                navigation.navigate('FacilityEditor', { facility })
              }
            />
            <BookingForm facility={facility} />
          </>
        ) : (
          <NotFoundState />
        );
      }}
    </QueryContent>
  );
}
