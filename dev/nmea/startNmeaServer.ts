import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import type { SocketAddress } from '@/ports/socket';

export interface NmeaServer {
  address: SocketAddress;
  getClientCount(): number;
  /** Sends one byte for each character of `text` to every client. */
  sendText(text: string): void;
  disconnectClients(): void;
  close(): Promise<void>;
}

/** Listens as a boat's gateway does. Port 0 selects a free port. */
export async function startNmeaServer({
  host = '127.0.0.1',
  port = 0,
}: Partial<SocketAddress> = {}): Promise<NmeaServer> {
  const clients = new Set<Socket>();
  const server = createServer({ noDelay: true }, (client) => {
    const removeClient = (): void => void clients.delete(client);
    clients.add(client);
    client.on('error', removeClient).on('close', removeClient).resume();
  });
  await once(server.listen(port, host), 'listening');
  const disconnectClients = (): void => clients.forEach((client) => client.destroy());

  return {
    address: { host, port: (server.address() as AddressInfo).port },
    getClientCount: () => clients.size,
    sendText: (text) => clients.forEach((client) => client.write(text, 'latin1')),
    disconnectClients,
    async close() {
      disconnectClients();
      await once(server.close(), 'close');
    },
  };
}
