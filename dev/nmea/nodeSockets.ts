import { connect } from 'node:net';

import type { SocketPort } from '@/ports/socket';

/** Real TCP sockets, for tests and benchmarks that run the app's services in Node. */
export function createNodeSockets(): SocketPort {
  return {
    openSocket(address, { onConnect, onData, onClose }) {
      const socket = connect(address, onConnect).setEncoding('latin1');
      socket.on('data', onData).on('error', onClose).on('close', onClose);
      return () => void socket.destroy();
    },
  };
}
