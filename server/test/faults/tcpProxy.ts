import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import pg from 'pg';
import {startMailbox} from '../../dev/mailbox.ts';
import {sentMails, testServer} from '../testServer.ts';

/** A stalled connection discards data and does not pass on a close, like a route that loses every packet. */
function forwardConnection(client, upstream, inspectData) {
  let isStalled = false;
  const connection = {
    drop: () => [client, upstream].forEach(socket => socket.destroy()),
    stall: () => void (isStalled = true),
  };
  for (const [source, destination] of [
    [client, upstream],
    [upstream, client],
  ]) {
    source.setNoDelay().on('error', () => {});
    source.on('close', () => isStalled || destination.end());
    source.on('data', data => {
      inspectData(data, connection);
      if (!isStalled) {
        destination.write(data);
      }
    });
  }
  return connection;
}

/** Forwards a loopback port to `target`, and fails on request without any effect on the target's other clients. */
async function startTcpProxy(target) {
  const connections = [];
  let currentFault;
  let trigger;

  const server = createServer(client => {
    const connection = forwardConnection(client, connect(target), (...args) => trigger?.(...args));
    connections.push(connection);
    connection[currentFault]?.();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function waitForText(text, onMatch) {
    return new Promise(resolve => {
      trigger = (data, connection) => {
        if (data.includes(text)) {
          trigger = undefined;
          resolve(onMatch?.(connection));
        }
      };
    });
  }

  return {
    port: server.address().port,
    /** Applies `fault`, "drop" or "stall", to every open connection, and to new ones until `endOutage`. */
    startOutage(fault) {
      currentFault = fault;
      connections.forEach(connection => connection[fault]());
    },
    /** Connections that have stalled stay stalled. */
    endOutage() {
      currentFault = undefined;
      trigger = undefined;
    },
    /** Applies `fault` to the next connection that carries `text`, before forwarding it. Resolves at that moment. */
    failOnText: (fault, text) => waitForText(text, connection => connection[fault]()),
    waitForText,
    async stop() {
      connections.forEach(connection => connection.drop());
      await once(server.close(), 'close');
    },
  };
}

export async function startDatabaseProxy() {
  const {host, port, user, password, database} = new pg.Client(testServer.environment.DATABASE_URL);
  const proxy = await startTcpProxy(host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port});
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  // TLS would hide the queries from `failOnText`.
  return {...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}?sslmode=disable`};
}

/** Proxies an SMTP server that delivers to `sentMails`. */
export async function startSmtpProxy() {
  const mailbox = await startMailbox(mail => sentMails.push(mail));
  const proxy = await startTcpProxy({host: '127.0.0.1', port: new URL(mailbox.smtpUrl).port});
  return {...proxy, url: `smtp://127.0.0.1:${proxy.port}`, stop: () => proxy.stop().then(mailbox.stop)};
}
