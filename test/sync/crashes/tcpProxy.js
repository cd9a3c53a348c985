import {once} from 'node:events';
import net from 'node:net';

/** A loopback proxy to `targetUrl`, which lets a test cut a service without stopping it. */
export const createTcpProxy = async (targetUrl, defaultPort) => {
  const {hostname, port} = new URL(targetUrl);
  const connections = new Set();
  let isSilent = false;

  const listener = net.createServer(client => {
    const upstream = net.connect(port || defaultPort, hostname);
    connections.add(client);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      source.setNoDelay();
      source.on('data', chunk => isSilent || destination.write(chunk));
      source.on('error', () => destination.destroy());
      source.on('close', () => {
        destination.destroy();
        connections.delete(client);
      });
    }
  });
  const startListening = listenerPort =>
    once(listener.listen(listenerPort, '127.0.0.1'), 'listening');

  await startListening(0);
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${listener.address().port}`;

  const refuseConnections = () => {
    listener.close();
    connections.forEach(connection => connection.destroy());
  };

  return {
    url: url.href,
    refuseConnections,
    /** Connections stay open, and no byte passes. */
    dropTraffic() {
      isSilent = true;
    },
    async restoreService() {
      refuseConnections();
      isSilent = false;
      await startListening(url.port);
    },
  };
};
