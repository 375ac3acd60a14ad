import type { Unsubscribe } from '@/ports';

export function createListeners<Value>() {
  const entries = new Set<{ listener: (value: Value) => void }>();
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      const entry = { listener };
      entries.add(entry);
      return () => void entries.delete(entry);
    },
    emit: (value: Value) => [...entries].forEach(({ listener }) => listener(value)),
    any: () => entries.size > 0,
  };
}

/** Keeps what arrives while nobody listens for the first one who does. */
export function createMailbox<Value>() {
  const listeners = createListeners<Value>();
  const held: Value[] = [];
  return {
    subscribe(listener: (value: Value) => void): Unsubscribe {
      const unsubscribe = listeners.subscribe(listener);
      held.splice(0).forEach((value) => listener(value));
      return unsubscribe;
    },
    post(value: Value) {
      if (listeners.any()) listeners.emit(value);
      else held.push(value);
    },
  };
}

export function createBackButton() {
  const entries = new Set<{ listener: () => boolean }>();
  return {
    subscribe(listener: () => boolean): Unsubscribe {
      const entry = { listener };
      entries.add(entry);
      return () => void entries.delete(entry);
    },
    /** False when nothing handled it, and Android would leave the app. */
    press: () => [...entries].reverse().some(({ listener }) => listener()),
  };
}
