interface Listeners<Value> {
  subscribe(listener: (value: Value) => void): () => void
  notify(value: Value): void
}

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>()
  return {
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    notify: (value) => [...listeners].forEach((listener) => listener(value)),
  }
}
