import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** `'reset'` closes every connection. `'discard'` keeps connections open and drops their data. */
export type ProxyMode = 'forward' | 'reset' | 'discard';

/** Starts a loopback TCP proxy to `databaseUrl` that simulates outages until the test finishes. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.push(source);
    source.on('data', (chunk) => {
      if (mode === 'forward') {
        destination.write(chunk);
      }
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function setMode(nextMode: ProxyMode) {
    mode = nextMode;
    if (mode === 'reset') {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  const server = createServer((clientSocket) => {
    if (mode === 'reset') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(Number(port || 5432), hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setMode('reset');
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: proxyUrl.href, setMode };
}
