import { FacilityList } from '../../../components';
import type { ScreenProps } from '../../../navigation/routeParams';

export function ManagedFacilitiesScreen({
  navigation,
}: ScreenProps<'ManagedFacilities'>) {
  return (
    <FacilityList
      onSelect={facility => navigation.navigate('FacilityEditor', { facility })}
    />
  );
}
