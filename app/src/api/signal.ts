export interface Signal<Value = void> {
  /** Returns the function that stops listening. */
  listen: (listener: (value: Value) => void) => () => void;
  emit: (value: Value) => void;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value): void {
      for (const listener of [...listeners]) listener(value);
    },
  };
}
