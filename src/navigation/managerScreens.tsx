import { FacilityEditorScreen } from '../screens/manager/facilities/FacilityEditorScreen';
import { ManagedFacilitiesScreen } from '../screens/manager/facilities/ManagedFacilitiesScreen';
import { HouseholdDetailScreen } from '../screens/manager/households/HouseholdDetailScreen';
import { HouseholdListScreen } from '../screens/manager/households/HouseholdListScreen';
import { ReportQueueScreen } from '../screens/manager/moderation/ReportQueueScreen';
import { NoticeEditorScreen } from '../screens/manager/NoticeEditorScreen';
import { VoteEditorScreen } from '../screens/manager/votes/VoteEditorScreen';
import { Stack } from './Stack';

export const managerScreens = (
  <>
    <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
    <Stack.Screen
      name="ManagedFacilities"
      component={ManagedFacilitiesScreen}
    />
    <Stack.Screen name="FacilityEditor" component={FacilityEditorScreen} />
    <Stack.Screen name="VoteEditor" component={VoteEditorScreen} />
    <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
    <Stack.Screen name="Households" component={HouseholdListScreen} />
    <Stack.Screen name="HouseholdDetail" component={HouseholdDetailScreen} />
  </>
);
