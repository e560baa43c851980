import type { ServiceDependencies } from '../../dependencies.ts';
import type { SocketRooms } from '../../realtime/RealtimeServer.ts';
import type { Room } from '../../realtime/socketEvents.ts';
import { getActiveHousehold } from './accessRules.ts';
import type { SessionUser } from './callers.ts';
import { authenticateBearer } from './sessionUser.ts';

function getAccessRooms(user: SessionUser): Room[] {
  if (!user.hasCurrentConsent || !user.complex) {
    return [];
  }
  const rooms: Room[] = [
    `complex:${user.complex.id}`,
    `push:${user.pushToken}`,
  ];
  const household = getActiveHousehold(user);
  if (household) {
    rooms.push(`household:${household.id}`);
  }
  if (user.isManager) {
    rooms.push(`managers:${user.complex.id}`);
  }
  return rooms;
}

export async function resolveSocketRooms(
  dependencies: ServiceDependencies,
  authorization: unknown,
): Promise<SocketRooms> {
  const user = await authenticateBearer(dependencies, authorization);
  return {
    identityRooms: ['all', `user:${user.userId}`, `session:${user.sessionId}`],
    accessRooms: getAccessRooms(user),
  };
}
