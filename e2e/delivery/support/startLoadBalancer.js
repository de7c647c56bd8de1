import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const HOST = '127.0.0.1';

/** Starts a round-robin TCP proxy, which gives clients one address for instances that change. */
export async function startLoadBalancer() {
  const portsBySocket = new Map();
  let ports = [];
  let connectionCount = 0;

  const server = createServer({ noDelay: true }, (socket) => {
    if (ports.length === 0) {
      socket.destroy();
      return;
    }
    connectionCount += 1;
    const port = ports[connectionCount % ports.length];
    portsBySocket.set(socket, port);
    const instanceSocket = connect({ host: HOST, port, noDelay: true });
    pipeline(socket, instanceSocket, socket, () => portsBySocket.delete(socket));
  });
  await once(server.listen(0, HOST), 'listening');

  /** Routes to `nextPorts` and cuts every other connection. With none, clients are offline. */
  function setPorts(nextPorts) {
    ports = nextPorts;
    for (const [socket, port] of portsBySocket) {
      if (!ports.includes(port)) socket.destroy();
    }
  }

  return {
    baseUrl: `http://${HOST}:${server.address().port}`,
    setPorts,
    close() {
      setPorts([]);
      server.close();
    },
  };
}
