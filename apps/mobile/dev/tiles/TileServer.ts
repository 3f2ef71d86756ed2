import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import type { TileUrls } from '../../src/platform/maps/TileServices';
import { getTileUrls } from './getTileUrls';

/** Returns the content of a path such as `/vector/14/8710/5740.pbf`, or null when there is none. */
export type TileSource = (path: string) => Uint8Array | null;

/** Returns true when it has taken over the response. */
type RequestInterceptor = (path: string, response: ServerResponse) => boolean;

/** A loopback server that answers like the real providers, with gzip-encoded vector tiles. */
export class TileServer {
  readonly requests: { path: string; userAgent: string | undefined }[] = [];
  interceptRequest: RequestInterceptor | null = null;

  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  constructor(private readonly readTile: TileSource) {}

  /** Port 0 selects a free port. */
  async start(port: number = 0): Promise<TileUrls> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
    return getTileUrls(`http://127.0.0.1:${(this.server.address() as AddressInfo).port}`);
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    const closed = once(this.server.close(), 'close');
    this.server.closeAllConnections();
    await closed;
  }

  sendTile(path: string, response: ServerResponse): void {
    const content = this.readTile(path);
    if (!content) {
      response.writeHead(404).end('Not found');
    } else if (path.startsWith('/vector/') && content.length > 0) {
      response.setHeader('Content-Encoding', 'gzip').end(gzipSync(content));
    } else {
      response.end(content);
    }
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const path = request.url ?? '/';
    this.requests.push({ path, userAgent: request.headers['user-agent'] });
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (!this.interceptRequest?.(path, response)) this.sendTile(path, response);
  }
}
