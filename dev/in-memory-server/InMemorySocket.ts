import type { RealtimeSocket } from '@/api/transport';

export class InMemorySocket implements RealtimeSocket {
  readonly active = true;
  readonly rooms = new Set<string>();
  private listeners = new Map<string, (payload: never) => void>();

  on<Payload>(eventName: string, listener: (payload: Payload) => void): void {
    this.listeners.set(eventName, listener);
  }

  emit(eventName: string, room: string, acknowledge?: (result: { errorCode: null }) => void): void {
    if (eventName === 'room:join') this.rooms.add(room);
    else this.rooms.delete(room);
    acknowledge?.({ errorCode: null });
  }

  connect(): void {
    this.receiveEvent('connect');
  }

  disconnect(): void {
    this.listeners = new Map();
  }

  dropConnection(): void {
    this.rooms.clear();
    this.receiveEvent('disconnect', 'transport close');
  }

  /** Delivers an event from the server. */
  receiveEvent(eventName: string, payload?: unknown): void {
    this.listeners.get(eventName)?.(payload as never);
  }
}
