import TcpSocket from 'react-native-tcp-socket';

import type { SocketPort } from '@/ports/socket';

import type { BackgroundSensorsModule } from '../../modules/background-sensors';

/** The library has no timeout of its own. iOS rounds this down to whole seconds. */
const CONNECT_TIMEOUT_MS = 3000;

/**
 * Android does not route to a Wi-Fi network that has no internet, so the process is bound to Wi-Fi
 * while a socket connects, and the socket keeps that route. The library's `interface: 'wifi'` is
 * not used: it never unbinds the process, and leaks a thread for each attempt.
 *
 * `networkBinder` is null on iOS, which needs none of this.
 */
export function createSocketAdapter(
  networkBinder: Pick<BackgroundSensorsModule, 'setWifiBinding'> | null,
): SocketPort {
  let connectingSocket: TcpSocket.Socket | null = null;

  return {
    openSocket({ host, port }, { onConnect, onData, onClose }) {
      const socket = new TcpSocket.Socket();

      function endAttempt(): void {
        if (connectingSocket !== socket) return;
        connectingSocket = null;
        networkBinder?.setWifiBinding(false);
      }

      socket.setEncoding('latin1');
      socket.on('data', (data) => onData(data.toString()));
      // `close` does not always follow `error`.
      for (const eventName of ['error', 'close'] as const) {
        socket.on(eventName, () => {
          endAttempt();
          onClose();
        });
      }
      connectingSocket = socket;
      networkBinder?.setWifiBinding(true);
      socket.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
        endAttempt();
        onConnect();
      });

      return () => {
        endAttempt();
        socket.destroy();
      };
    },
  };
}
