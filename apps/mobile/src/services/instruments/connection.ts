import type { Ports } from '@/ports';
import type { CloseSocket, SocketAddress } from '@/ports/socket';

/** A gateway that loses power or signal closes nothing, so the connection needs a timeout. */
const IDLE_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 20_000;

/** A TCP connection that reopens itself. Ticks drive it, because a locked phone runs no timeouts. */
export interface Connection {
  getStatus(): 'connecting' | 'connected' | 'unreachable';
  handleTick(): void;
  /** Makes a pending retry happen on the next tick. */
  resetBackoff(): void;
  close(): void;
}

export function createConnection(
  { clock, crashReporter, sockets }: Pick<Ports, 'clock' | 'crashReporter' | 'sockets'>,
  address: SocketAddress,
  onData: (text: string) => void,
): Connection {
  let status: ReturnType<Connection['getStatus']> = 'connecting';
  let closeSocket: CloseSocket | null = null;
  /** With a socket, the end of `IDLE_TIMEOUT_MS`. Without one, the time of the next attempt. */
  let deadlineT = -Infinity;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function closeConnection(): void {
    closeSocket?.();
    closeSocket = null;
  }

  function scheduleRetry(): void {
    closeConnection();
    status = 'unreachable';
    deadlineT = clock.getTimeMs() + retryDelayMs;
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function openSocket(): CloseSocket {
    let isClosed = false;
    deadlineT = clock.getTimeMs() + IDLE_TIMEOUT_MS;
    const closePortSocket = sockets.openSocket(address, {
      onConnect() {
        if (!isClosed) status = 'connected';
      },
      onData(text) {
        if (isClosed) return;
        deadlineT = clock.getTimeMs() + IDLE_TIMEOUT_MS;
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        try {
          onData(text);
        } catch (error) {
          // An uncaught error would end the process, and the recording with it.
          crashReporter.reportError(error, 'decodeInstrumentData');
        }
      },
      onClose() {
        if (!isClosed) scheduleRetry();
      },
    });
    return () => {
      isClosed = true;
      closePortSocket();
    };
  }

  return {
    close: closeConnection,
    getStatus: () => status,

    resetBackoff() {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (!closeSocket) deadlineT = -Infinity;
    },

    handleTick() {
      if (clock.getTimeMs() < deadlineT) return;
      if (closeSocket) return scheduleRetry();
      try {
        closeSocket = openSocket();
      } catch (error) {
        crashReporter.reportError(error, 'openSocket');
        scheduleRetry();
      }
    },
  };
}
