import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as the owner of `token`, and disconnects when the test ends. */
export function connectSocket(server: { url: string }, token?: string): Promise<Socket> {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Returns the refusal's code, or null when the socket has joined. */
export async function joinRoom(socket: Socket, room: string) {
  const { errorCode } = await socket.emitWithAck('room:join', room);
  return errorCode;
}

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
