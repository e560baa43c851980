import { EventList } from './EventList';

export function VehicleEntryListScreen() {
  return <EventList type="vehicleEntry" />;
}
