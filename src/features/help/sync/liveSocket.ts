import { z } from 'zod/v3';
import { REQUEST_TIMEOUT_MS } from '@/api';
import { parseJson } from '@/lib/parseJson';
import { getBackoffDelayMs } from './backoff';

/** The server sends a heartbeat every 25 seconds. */
const HEARTBEAT_TIMEOUT_MS = 40_000;

const refetchEventSchema = z.object({ type: z.literal('refetch') });

interface LiveSocketOptions {
  apiUrl: string;
  deviceId: string;
  /** The server asks for a refetch after each change, and after each connect to cover the gap. */
  onRefetch: () => void;
}

/** Keeps a socket to the server open, and returns a function that closes it permanently. */
export function openLiveSocket({ apiUrl, deviceId, onRefetch }: LiveSocketOptions): () => void {
  let socket: WebSocket;
  /** Either the timeout of the open socket or the delay before the next one. */
  let timer: ReturnType<typeof setTimeout>;
  let retryCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    // The device ID is the credential, and proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ deviceId }));
    socket.onmessage = (event) => handleMessage(event.data);
    socket.onerror = scheduleReconnect;
    socket.onclose = scheduleReconnect;
    timer = setTimeout(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  function handleMessage(message: string): void {
    retryCount = 0;
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    if (parseJson(message, refetchEventSchema) !== null) onRefetch();
  }

  function scheduleReconnect(): void {
    closeSocket();
    // Refetching after each failed connect turns into polling on networks that block WebSockets.
    if (retryCount > 0) onRefetch();
    timer = setTimeout(connectSocket, getBackoffDelayMs(retryCount));
    retryCount += 1;
  }

  function closeSocket(): void {
    clearTimeout(timer);
    const closingSocket = socket;
    closingSocket.onmessage = closingSocket.onerror = closingSocket.onclose = () => undefined;
    // React Native on Android ignores `close` until the connection is open.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.close();
  }

  connectSocket();
  return closeSocket;
}
