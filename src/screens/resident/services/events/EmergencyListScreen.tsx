import { EventList } from './EventList';

export function EmergencyListScreen() {
  return <EventList type="emergency" />;
}
