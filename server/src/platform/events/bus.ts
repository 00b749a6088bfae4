import type { Logger } from 'pino';

import type { BusEvent, EventOf } from './events';

type Listener<Event> = (event: Event) => void | Promise<void>;

/** Delivers events to this process's listeners at once, and hands them to the relay for other processes. */
export class Bus {
  private readonly listeners = new Map<BusEvent['type'], Listener<BusEvent>[]>();
  relay?: (event: BusEvent) => void;

  constructor(private readonly log: Logger) {}

  on<Type extends BusEvent['type']>(type: Type, listener: Listener<EventOf<Type>>): void {
    this.listeners.set(type, [...(this.listeners.get(type) ?? []), listener as Listener<BusEvent>]);
  }

  publish(event: BusEvent): void {
    this.deliver(event);
    this.relay?.(event);
  }

  deliver(event: BusEvent): void {
    for (const listener of this.listeners.get(event.type) ?? []) void this.call(listener, event);
  }

  // The cause is already committed, so a listener's failure must not fail it.
  private async call(listener: Listener<BusEvent>, event: BusEvent): Promise<void> {
    try {
      await listener(event);
    } catch (error) {
      this.log.error({ err: error, event: event.type }, 'An event listener failed');
    }
  }
}
