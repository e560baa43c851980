import { AutomationRunsScreen } from '../screens/resident/automations/AutomationRunsScreen';
import { AutomationTemplatesScreen } from '../screens/resident/automations/AutomationTemplatesScreen';
import { AutomationEditorScreen } from '../screens/resident/automations/editor/AutomationEditorScreen';
import { DeviceDetailScreen } from '../screens/resident/dashboard/DeviceDetailScreen';
import { ControlHistoryScreen } from '../screens/resident/services/ControlHistoryScreen';
import { ElevatorScreen } from '../screens/resident/services/ElevatorScreen';
import { EnergyScreen } from '../screens/resident/services/energy/EnergyScreen';
import { EmergencyListScreen } from '../screens/resident/services/events/EmergencyListScreen';
import { ParcelListScreen } from '../screens/resident/services/events/ParcelListScreen';
import { VehicleEntryListScreen } from '../screens/resident/services/events/VehicleEntryListScreen';
import { VisitorImagesScreen } from '../screens/resident/services/events/VisitorImagesScreen';
import { SecurityModeScreen } from '../screens/resident/services/SecurityModeScreen';
import { VisitorCarFormScreen } from '../screens/resident/services/visitorCars/VisitorCarFormScreen';
import { VisitorCarListScreen } from '../screens/resident/services/visitorCars/VisitorCarListScreen';
import { Stack } from './Stack';

export const householdScreens = (
  <>
    <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
    <Stack.Screen
      name="AutomationTemplates"
      component={AutomationTemplatesScreen}
    />
    <Stack.Screen name="AutomationEditor" component={AutomationEditorScreen} />
    <Stack.Screen name="AutomationRuns" component={AutomationRunsScreen} />
    <Stack.Screen name="SecurityMode" component={SecurityModeScreen} />
    <Stack.Screen name="Elevator" component={ElevatorScreen} />
    <Stack.Screen name="VisitorCars" component={VisitorCarListScreen} />
    <Stack.Screen name="VisitorCarForm" component={VisitorCarFormScreen} />
    <Stack.Screen name="Parcels" component={ParcelListScreen} />
    <Stack.Screen name="VisitorImages" component={VisitorImagesScreen} />
    <Stack.Screen name="VehicleEntries" component={VehicleEntryListScreen} />
    <Stack.Screen name="Emergencies" component={EmergencyListScreen} />
    <Stack.Screen name="Energy" component={EnergyScreen} />
    <Stack.Screen name="ControlHistory" component={ControlHistoryScreen} />
  </>
);
