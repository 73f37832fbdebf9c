import { openLiveSocket } from './liveSocket';

const NodeWebSocket = globalThis.WebSocket;

function openFakeSocket() {
  const sockets = [];
  globalThis.WebSocket = jest.fn((url) => {
    const socket = { url, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  });
  const onRefetch = jest.fn();
  const closeSocket = openLiveSocket({
    apiUrl: 'https://api.example',
    deviceId: 'device',
    onRefetch,
  });
  return { sockets, onRefetch, closeSocket };
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: [] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  globalThis.WebSocket = NodeWebSocket;
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('the device ID is in the first message and not in the URL', () => {
  const { sockets } = openFakeSocket();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"deviceId":"device"}');
});

test.each([
  ['{"type":"refetch"}', 1],
  ['{"type":"heartbeat"}', 0],
  ['{"type":"typing"}', 0],
  ['<html>', 0],
])('the message %s causes %d refetches', (data, expectedCount) => {
  const { sockets, onRefetch } = openFakeSocket();

  sockets[0].onmessage({ data });

  expect(onRefetch).toHaveBeenCalledTimes(expectedCount);
});

test('an error followed by a close event opens one new socket', () => {
  const { sockets } = openFakeSocket();

  sockets[0].onerror();
  sockets[0].onclose();
  jest.advanceTimersByTime(10_000);

  expect(sockets).toHaveLength(2);
});

test('a socket that hangs while connecting is replaced', () => {
  const { sockets } = openFakeSocket();

  jest.advanceTimersByTime(17_000);

  expect(sockets).toHaveLength(2);
});

test('a socket is closed 40 seconds after its last heartbeat', () => {
  const { sockets } = openFakeSocket();
  sockets[0].onmessage({ data: '{"type":"heartbeat"}' });

  jest.advanceTimersByTime(39_999);
  expect(sockets[0].close).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});

test('a failed reconnect causes a refetch', () => {
  const { sockets, onRefetch } = openFakeSocket();

  sockets[0].onerror();
  jest.advanceTimersByTime(2_000);
  sockets[1].onerror();

  expect(onRefetch).toHaveBeenCalledTimes(1);
});

test('a socket that the app has closed does not reconnect', () => {
  const { sockets, closeSocket } = openFakeSocket();

  closeSocket();
  sockets[0].onclose();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
