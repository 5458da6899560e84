export interface SocketAddress {
  host: string;
  port: number;
}

export interface SocketListener {
  onConnect(): void;
  /** One character for each byte, in chunks of any length. */
  onData(text: string): void;
  /** The attempt failed or the connection ended. It can be called more than once. */
  onClose(): void;
}

/** The listener can still be called after it. */
export type CloseSocket = () => void;

export interface SocketPort {
  /** Opens a TCP connection on the local network. Its events do not depend on JavaScript timers. */
  openSocket(address: SocketAddress, listener: SocketListener): CloseSocket;
}
