import {
  buildConsentDocument,
  buildDashboard,
  buildPage,
} from './dataBuilders';
import { FakeApiServer } from './FakeApiServer';
import { FakeNativeServices } from './FakeNativeServices';
import { FakeSocketServer } from './FakeSocketServer';

function createFakes() {
  return {
    apiServer: new FakeApiServer(),
    socketServer: new FakeSocketServer(),
    nativeServices: new FakeNativeServices(),
  };
}

export type Fakes = ReturnType<typeof createFakes>;

/** A household with one light that is off, and empty lists. */
function setDefaultResponses(apiServer: FakeApiServer): void {
  apiServer.setResponse('GET /health', undefined);
  apiServer.setResponse('GET /consent', buildConsentDocument('v1'));
  apiServer.setResponse('GET /complexes', []);
  apiServer.setResponse('GET /dashboard', buildDashboard());
  apiServer.setResponse('GET /devices/:deviceId/history', []);
  apiServer.setResponse('GET /household/members', []);
  apiServer.setResponse('GET /automations', []);
  apiServer.setResponse('GET /events', buildPage([]));
  apiServer.setResponse('GET /posts', buildPage([]));
  apiServer.setResponse('GET /notices', { ...buildPage([]), unreadCount: 0 });
}

/** Registers hooks that fill the returned object with new, started fakes for each test. */
export function setUpFakes(): Fakes {
  const fakes = createFakes();

  beforeEach(async () => {
    // Responses arrive over real sockets at any time, so act() cannot wrap the renders that they cause.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    Object.assign(fakes, createFakes());
    setDefaultResponses(fakes.apiServer);
    fakes.socketServer.start(fakes.apiServer.httpServer);
    await fakes.apiServer.start();
  });

  afterEach(async () => {
    fakes.socketServer.stop();
    await fakes.apiServer.stop();
    expect(fakes.apiServer.unscriptedEndpoints).toEqual([]);
  });

  return fakes;
}
