import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LocalHttpServer {
  /** Every request received, oldest first. */
  requests: { path: string; headers: IncomingHttpHeaders }[];
  getUrl(path: string): string;
  /** `path` includes the query string. A path without a route responds with status 404. */
  setRoute(path: string, handler: RequestListener): void;
  /** Sets a route that responds with status 200. `contentType` defaults to UTF-8 HTML. */
  setBody(path: string, body: string | Uint8Array, contentType?: string): void;
  close(): Promise<void>;
}

/** Listens on an unused loopback port. */
export async function startLocalHttpServer(): Promise<LocalHttpServer> {
  const requests: LocalHttpServer['requests'] = [];
  const handlersByPath = new Map<string, RequestListener>();

  const server = createServer((request, response) => {
    const path = request.url ?? '/';
    requests.push({ path, headers: request.headers });
    const handler = handlersByPath.get(path);
    if (handler) {
      handler(request, response);
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    getUrl: path => `http://127.0.0.1:${port}${path}`,
    setRoute(path, handler) {
      handlersByPath.set(path, handler);
    },
    setBody(path, body, contentType = 'text/html; charset=utf-8') {
      handlersByPath.set(path, (_request, response) => {
        response.writeHead(200, { 'Content-Type': contentType }).end(body);
      });
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
