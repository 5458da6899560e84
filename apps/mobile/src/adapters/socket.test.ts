import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs as it is. It reads its native module while it loads.
NativeModules.TcpSockets = {
  connect: jest.fn(),
  destroy: jest.fn(),
  addListener() {},
  removeListeners() {},
};
const { createSocketAdapter } = jest.requireActual('./socket');

function openSocket() {
  const setWifiBinding = jest.fn();
  const listener = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const closeSocket = createSocketAdapter({ setWifiBinding }).openSocket(
    { host: '127.0.0.1', port: 10_110 },
    listener,
  );
  const [id] = NativeModules.TcpSockets.connect.mock.lastCall;
  const emitEvent = (name, fields) => DeviceEventEmitter.emit(name, { id, ...fields });
  return { ...listener, closeSocket, emitEvent, setWifiBinding };
}

test('delivers each byte as one character', () => {
  const { emitEvent, onData } = openSocket();

  emitEvent('data', { data: Buffer.from([0x24, 0xff]).toString('base64') });

  expect(onData).toHaveBeenCalledWith('$ÿ');
});

test('reports an error that no close event follows', () => {
  const { emitEvent, onClose } = openSocket();

  emitEvent('error', { error: 'ECONNREFUSED' });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['succeeds', ({ emitEvent }) => emitEvent('connect', { connection: {} })],
  ['fails', ({ emitEvent }) => emitEvent('error', { error: 'ETIMEDOUT' })],
  ['is cancelled', ({ closeSocket }) => closeSocket()],
])('unbinds the process from Wi-Fi when the attempt %s', (_, endAttempt) => {
  const socket = openSocket();

  endAttempt(socket);

  expect(socket.setWifiBinding.mock.calls).toEqual([[true], [false]]);
});
