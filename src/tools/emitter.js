export function createEmitter() {
  const listeners = new Set()
  return {
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
    /** Returns a function that removes `listener`. */
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}
