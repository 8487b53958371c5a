import type { EventSubscription } from 'expo';

export class FakeChangeEmitter {
  private readonly listeners = new Set<() => void>();

  addListener(_eventName: 'onChange', listener: () => void): EventSubscription {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitChange() {
    this.listeners.forEach((listener) => listener());
  }
}
