import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

/**
 * Gives a browser what a phone does not need: CORS headers, and a socket token that moves from
 * the query string into the Authorization header.
 */
export async function startProxy(host: string, port: number, apiUrl: string): Promise<Server> {
  const proxy = createProxyServer({ target: apiUrl });
  // To the app, an API that is down must look like a network failure.
  proxy.on('error', (_error, _request, response) => response.destroy());

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    if (request.method !== 'OPTIONS') return proxy.web(request, response);
    response.writeHead(204, {
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': '*, Authorization',
      'Access-Control-Max-Age': '3600',
    });
    response.end();
  });

  server.on('upgrade', (request, socket, head) => {
    const url = new URL(request.url ?? '/', apiUrl);
    request.headers.authorization = `Bearer ${url.searchParams.get('token')}`;
    request.url = url.pathname;
    socket.on('error', () => socket.destroy());
    proxy.ws(request, socket, head);
  });

  await once(server.listen(port, host), 'listening');
  return server;
}
