import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../../src/clock.ts';
import type { GatewayDevice } from '../../src/features/devices/gatewaySchemas.ts';
import type { BatchResult } from '../../src/features/gatewayReports/schemas.ts';
import type { GatewayReservation } from '../../src/features/visitorCars/schemas.ts';
import { hasValidSignature, signBody } from '../../src/gateway/signatures.ts';
import type { DeviceState, SecurityMode } from '../../src/schemas/state.ts';
import type { Weather } from '../../src/schemas/weather.ts';
import { buildDefaultDevices } from './gatewayDevices.ts';
import type {
  Address,
  GatewayRequest,
  ReportFields,
} from './gatewayMessages.ts';

interface FakeHousehold {
  devices: GatewayDevice[];
  securityMode: SecurityMode;
}

interface ServerConnection {
  serverUrl: string;
  complexId: string;
  secret: string;
}

/** One complex's gateway, as a real HTTP server on loopback. */
export class FakeGateway {
  url = '';
  connection: ServerConnection = { serverUrl: '', complexId: '', secret: '' };
  delayMs = 0;
  failureMode:
    'none' | 'serverError' | 'malformedResponse' | 'connectionReset' | 'hang' =
    'none';
  /** Merged into each successful response body. */
  responseOverrides: object = {};
  weather: Weather | undefined = {
    condition: 'clear',
    temperatureCelsius: 4,
    humidityPercent: 38,
    airQuality: 'good',
  };
  /** The response waits for a returned promise. */
  onRequest?: (request: GatewayRequest) => unknown;
  readonly requests: GatewayRequest[] = [];
  /** By reservationId. Null is a cancellation. */
  readonly reservations = new Map<string, GatewayReservation | null>();

  private readonly households = new Map<string, FakeHousehold>();
  private lastObservedAtMs = 0;
  private readonly httpServer = createServer((request, response) => {
    this.handleHttpRequest(request, response).catch(() =>
      response.writeHead(404).end(),
    );
  });

  constructor(private readonly clock: Clock) {}

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  getRequests<Name extends GatewayRequest['operation']>(operation: Name) {
    return this.requests.filter(
      (request): request is Extract<GatewayRequest, { operation: Name }> =>
        request.operation === operation,
    );
  }

  getHousehold({ building, unit }: Address): FakeHousehold {
    const key = `${building}/${unit}`;
    const household = this.households.get(key) ?? {
      devices: buildDefaultDevices(),
      securityMode: 'off',
    };
    this.households.set(key, household);
    return household;
  }

  getDevice(address: Address, externalId: string): GatewayDevice {
    const device = this.getHousehold(address).devices.find(
      candidate => candidate.externalId === externalId,
    );
    if (!device) {
      throw new Error(
        `FakeGateway has no device with externalId ${externalId}`,
      );
    }
    return device;
  }

  buildReport({ building, unit }: Address, fields: ReportFields) {
    return {
      id: randomUUID(),
      building,
      unit,
      observedAt: this.generateObservedAt(),
      ...fields,
    };
  }

  async sendReports(
    reports: unknown[],
    overrides: Partial<ServerConnection> = {},
  ) {
    const { serverUrl, complexId, secret } = {
      ...this.connection,
      ...overrides,
    };
    const body = JSON.stringify({ reports });
    const response = await fetch(
      `${serverUrl}/gateway/complexes/${complexId}/reports`,
      {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...signBody([secret], body),
        },
        body,
      },
    );
    return {
      status: response.status,
      body: (await response.json()) as BatchResult,
    };
  }

  /** Throws unless the server accepts the report. */
  async sendReport(address: Address, fields: ReportFields): Promise<void> {
    const { status, body } = await this.sendReports([
      this.buildReport(address, fields),
    ]);
    if (body.acceptedCount !== 1) {
      throw new Error(
        `Report ${fields.type} was not accepted: HTTP ${status} ${JSON.stringify(body)}`,
      );
    }
  }

  async simulateWallpadChange(
    address: Address,
    externalId: string,
    change: DeviceState,
  ): Promise<void> {
    const state = Object.assign(
      this.getDevice(address, externalId).state,
      change,
    );
    await this.sendReport(address, { type: 'deviceState', externalId, state });
  }

  // Strictly increasing, as the protocol requires, even while a FakeClock does not advance.
  private generateObservedAt(): string {
    this.lastObservedAtMs =
      Math.max(this.clock.now().getTime(), this.lastObservedAtMs) + 1;
    return new Date(this.lastObservedAtMs).toISOString();
  }

  private async handleHttpRequest(
    httpRequest: IncomingMessage,
    response: ServerResponse,
  ): Promise<unknown> {
    const body = await buffer(httpRequest);
    if (
      !hasValidSignature([this.connection.secret], body, httpRequest.headers)
    ) {
      return response.writeHead(401).end();
    }
    const request = JSON.parse(body.toString()) as GatewayRequest;
    this.requests.push(request);
    await this.onRequest?.(request);

    const isPastDeadline =
      'deadlineAt' in request &&
      this.clock.now().getTime() + this.delayMs >
        Date.parse(request.deadlineAt);
    if (this.delayMs > 0) {
      await sleep(this.delayMs, undefined, { ref: false });
    }
    if (isPastDeadline) {
      return response.writeHead(408).end();
    }
    switch (this.failureMode) {
      case 'hang':
        return undefined;
      case 'connectionReset':
        return response.destroy();
      case 'serverError':
        return response.writeHead(500).end();
      case 'malformedResponse':
        return response.end('<html>OK</html>');
      case 'none':
        return response.setHeader('content-type', 'application/json').end(
          JSON.stringify({
            ...this.executeRequest(request),
            ...this.responseOverrides,
          }),
        );
    }
  }

  private executeRequest(request: GatewayRequest): object {
    const observedAt = this.generateObservedAt();
    switch (request.operation) {
      case 'status':
        return { weather: this.weather };
      case 'household':
        return { observedAt, ...this.getHousehold(request) };
      case 'device-command': {
        const state = Object.assign(
          this.getDevice(request, request.externalId).state,
          request.command,
        );
        return { observedAt, commandId: request.commandId, state };
      }
      case 'security-mode':
        this.getHousehold(request).securityMode = request.mode;
        return { observedAt, commandId: request.commandId, mode: request.mode };
      case 'elevator-call':
        return { observedAt, commandId: request.commandId };
      case 'visitor-car':
        if (this.reservations.get(request.reservationId) !== null) {
          this.reservations.set(request.reservationId, request.reservation);
        }
        return {};
    }
  }
}
