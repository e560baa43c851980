import type { Device, Locale } from '../api';
import { getRoomName } from './deviceText';

interface Room {
  id: string;
  name: string;
  devices: Device[];
}

export function groupDevicesByRoom(devices: Device[], locale: Locale): Room[] {
  const rooms = new Map<string, Room>();
  for (const device of devices) {
    const room = rooms.get(device.room) ?? {
      id: device.room,
      name: getRoomName(device, locale),
      devices: [],
    };
    room.devices.push(device);
    rooms.set(device.room, room);
  }
  return [...rooms.values()];
}
