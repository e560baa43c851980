import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { waitFor } from '@testing-library/react-native';
import express, { Router, type Express, type RequestHandler } from 'express';
import type { ErrorBody } from '../../src/api';
import type { ResponseBodies, Route } from './apiRoutes';
import { buildErrorBody } from './dataBuilders';
import { FakeAccountService } from './FakeAccountService';

interface RecordedRequest {
  /** The method and the path: `POST /devices/light/commands`. */
  endpoint: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

/** Serves the account routes and what a test scripts. The latest script for a route takes precedence. */
export class FakeApiServer {
  readonly accountService = new FakeAccountService();
  private readonly requests: RecordedRequest[] = [];
  readonly unscriptedEndpoints: string[] = [];
  readonly httpServer = createServer(this.createExpressApp());
  /** While false, each connection is closed without a response. */
  isReachable = true;
  private router = this.accountService.createRouter();

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  getUrl(): string {
    const { address, port } = this.httpServer.address() as AddressInfo;
    return `http://${address}:${port}`;
  }

  getEndpoints(): string[] {
    return this.requests.map(request => request.endpoint);
  }

  getRequests(endpoint: string): RecordedRequest[] {
    return this.requests.filter(request => request.endpoint === endpoint);
  }

  /** Waits for the first request to the endpoint. */
  async waitForRequestBodies(endpoint: string): Promise<unknown[]> {
    await waitFor(() => expect(this.getEndpoints()).toContain(endpoint));
    return this.getRequests(endpoint).map(request => request.body);
  }

  getIdempotencyKeys(endpoint: string): unknown[] {
    return this.getRequests(endpoint).map(
      request => request.headers['idempotency-key'],
    );
  }

  setResponse<Key extends Route>(route: Key, body: ResponseBodies[Key]): void {
    this.prependHandler(route, (_request, response) => response.json(body));
  }

  setError(route: Route, status: number, body: ErrorBody): void {
    this.prependHandler(route, (_request, response) =>
      response.status(status).json(body),
    );
  }

  /** Closes the connection of the next requestCount requests without a response. */
  dropRequests(route: Route, requestCount: number): void {
    let remainingCount = requestCount;
    this.prependHandler(route, (request, _response, next) => {
      if (remainingCount > 0) {
        remainingCount -= 1;
        request.socket.destroy();
      } else {
        next();
      }
    });
  }

  /** Delays the response that is scripted so far until the returned function is called. */
  deferResponse(route: Route): () => void {
    let sendResponse = () => {};
    const released = new Promise<void>(resolve => {
      sendResponse = resolve;
    });
    this.prependHandler(route, (_request, _response, next) =>
      released.then(next),
    );
    return sendResponse;
  }

  private prependHandler(route: Route, handler: RequestHandler): void {
    const [method, path = ''] = route.split(' ');
    this.router = Router()
      .all(path, (request, response, next) =>
        request.method === method ? handler(request, response, next) : next(),
      )
      .use(this.router);
  }

  private createExpressApp(): Express {
    return express()
      .use(express.json())
      .use((request, response) => {
        const { method, path, headers, body } = request;
        const endpoint = `${method} ${path}`;
        this.requests.push({ endpoint, headers, body });
        if (!this.isReachable) {
          request.socket.destroy();
          return;
        }
        this.router(request, response, () => {
          this.unscriptedEndpoints.push(endpoint);
          response.status(404).json(buildErrorBody('not_found'));
        });
      });
  }
}
