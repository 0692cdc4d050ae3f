import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {pipeline} from 'node:stream';

function forwardRequest(targetPort, request, onResponse) {
  const {method, url: path, headers} = request;
  const upstreamRequest = http.request(
    {host: '127.0.0.1', port: targetPort, method, path, headers, agent: false},
    onResponse,
  );
  upstreamRequest.on('error', () => request.socket.destroy());
  request.on('error', () => upstreamRequest.destroy()).pipe(upstreamRequest);
}

function forwardUpgrade(targetPort, request, socket) {
  const upstreamSocket = net.connect(targetPort, '127.0.0.1');
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  upstreamSocket.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  pipeline(socket, upstreamSocket, socket, () => {});
}

/** One device's connection to the server at `targetPort`: a loopback proxy that a test can cut or tamper with. */
export async function startNetwork(targetPort) {
  const sockets = new Set();
  const interceptors = [];
  const requestLines = [];
  let isAvailable = true;

  const server = http.createServer((request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    // The preview's own files stand for the installed app, so they load without a network.
    if (!isAvailable && !request.url.startsWith('/preview/')) {
      response.destroy();
      return;
    }
    requestLines.push(requestLine);
    const actions = {
      request,
      response,
      forward: () =>
        forwardRequest(targetPort, request, upstreamResponse =>
          pipeline(
            upstreamResponse,
            response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
            () => {},
          ),
        ),
      dropResponse: () =>
        forwardRequest(targetPort, request, upstreamResponse =>
          upstreamResponse.resume().on('end', () => response.destroy()),
        ),
      respond: (status, body) =>
        response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body)),
    };
    const interceptor = interceptors.find(
      ({pattern, remainingCount}) => remainingCount > 0 && pattern.test(requestLine),
    );
    if (interceptor) {
      interceptor.remainingCount -= 1;
      interceptor.handleRequest(actions);
    } else {
      actions.forward();
    }
  });
  server.keepAliveTimeout = 0;
  server.on('upgrade', (request, socket) =>
    isAvailable ? forwardUpgrade(targetPort, request, socket) : socket.destroy(),
  );
  server.on('connection', socket => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** "METHOD /path?query" of each request so far. */
    requestLines,
    dropConnections,
    setAvailable(isNowAvailable) {
      isAvailable = isNowAvailable;
      if (!isAvailable) {
        dropConnections();
      }
    },
    /** Hands the next `count` requests whose line matches `pattern` to `handleRequest`. */
    interceptRequests(pattern, handleRequest, count = 1) {
      interceptors.push({pattern, handleRequest, remainingCount: count});
    },
    /** Answers the requests whose line matches `pattern` with 500, until the returned function is called. */
    failRequests(pattern) {
      const handleRequest = ({respond}) => respond(500, {code: 'internal_error'});
      const interceptor = {pattern, handleRequest, remainingCount: Infinity};
      interceptors.push(interceptor);
      return () => {
        interceptor.remainingCount = 0;
      };
    },
    stop() {
      server.close();
      dropConnections();
    },
  };
}
