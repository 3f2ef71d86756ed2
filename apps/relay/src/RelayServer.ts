import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse, STATUS_CODES } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import { MAX_FRAME_BYTES } from '@hiking/team-protocol';
import { type ServerOptions, type WebSocket, WebSocketServer } from 'ws';

import { type AddressQuota, AddressQuotas } from './AddressQuotas';
import { Connection } from './Connection';
import { getClientAddress } from './getClientAddress';
import { CLOSE_TIMEOUT_MS, JOIN_TIMEOUT_MS } from './limits';
import type { RelayConfiguration } from './RelayConfiguration';
import type { RoomBus } from './RoomBus';
import { Rooms } from './Rooms';

/** One timer enforces every timeout, which takes less memory than a timer per connection. */
const TIMEOUT_CHECK_INTERVAL_MS = 1_000;

/** `@types/ws` lacks the documented `closeTimeout` option. */
const WEB_SOCKET_OPTIONS: ServerOptions & { closeTimeout: number } = {
  noServer: true,
  path: '/',
  clientTracking: false,
  perMessageDeflate: false,
  maxPayload: MAX_FRAME_BYTES,
  closeTimeout: CLOSE_TIMEOUT_MS,
};

/** Accepts WebSockets at `/` and answers `/healthz`. */
export class RelayServer {
  private readonly httpServer = createServer({
    requestTimeout: JOIN_TIMEOUT_MS,
    connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
  });
  private readonly webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS);
  private readonly connections = new Set<Connection>();
  private readonly quotas = new AddressQuotas();
  private readonly rooms: Rooms;
  private timeoutCheckTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly configuration: RelayConfiguration,
    private readonly bus: RoomBus,
  ) {
    this.rooms = new Rooms(bus);
    this.httpServer.on('request', this.handleRequest.bind(this));
    this.httpServer.on('upgrade', this.handleUpgrade.bind(this));
  }

  /** Resolves to the bound port. */
  async listen(): Promise<number> {
    const { host, port, maxConnections } = this.configuration;
    // After a restart, every client reconnects within the same second.
    this.httpServer.listen({ host, port, backlog: maxConnections });
    await once(this.httpServer, 'listening');
    this.timeoutCheckTimer = setInterval(() => this.enforceTimeouts(), TIMEOUT_CHECK_INTERVAL_MS);
    return (this.httpServer.address() as AddressInfo).port;
  }

  /** Closes every connection, within `CLOSE_TIMEOUT_MS`, so that clients reconnect at once. */
  async close(): Promise<void> {
    clearInterval(this.timeoutCheckTimer);
    this.httpServer.close();
    this.httpServer.closeAllConnections();
    for (const connection of this.connections) connection.close('goingAway');
    await once(this.httpServer, 'close');
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const healthStatus = this.bus.isAvailable ? 200 : 503;
    const status = request.url?.split('?')[0] === '/healthz' ? healthStatus : 404;
    response.writeHead(status, { 'Content-Type': 'text/plain', Connection: 'close' });
    response.end(STATUS_CODES[status]);
  }

  private handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
    const { maxConnections, maxConnectionsPerAddress, trustedProxyCount } = this.configuration;
    if (this.connections.size >= maxConnections) return refuseUpgrade(socket, 503);

    const quota = this.quotas.getQuota(getClientAddress(request, trustedProxyCount));
    if (quota.connectionCount >= maxConnectionsPerAddress) return refuseUpgrade(socket, 429);

    this.webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
      this.addConnection(webSocket, socket, quota),
    );
  }

  private addConnection(webSocket: WebSocket, socket: Duplex, quota: AddressQuota): void {
    const { rooms, bus } = this;
    const connection = new Connection(webSocket, socket, quota, rooms, bus, performance.now());
    const countControlFrame = (): boolean => connection.admitFrame(performance.now());
    this.connections.add(connection);
    webSocket
      .on('message', (data: Buffer, isBinary) =>
        connection.handleMessage(data, isBinary, performance.now()),
      )
      .on('ping', countControlFrame)
      .on('pong', countControlFrame)
      .on('error', ignoreSocketError)
      .on('close', () => {
        this.connections.delete(connection);
        connection.handleClose();
      });
  }

  private enforceTimeouts(): void {
    const now = performance.now();
    for (const connection of this.connections) connection.enforceTimeouts(now);
    this.quotas.removeUnusedQuotas(now);
  }
}

function refuseUpgrade(socket: Duplex, status: number): void {
  socket.on('error', ignoreSocketError);
  socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    socket.destroy(),
  );
}

function ignoreSocketError(): void {
  // The socket closes itself. The error is not logged, because it can contain the client address.
}
