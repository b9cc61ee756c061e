import { createEmitter } from '../../src/tools/emitter'

export function createFakeAppState() {
  let changes = createEmitter()
  let isActive = true

  return {
    isActive: () => isActive,
    onChange: (listener) => changes.subscribe(listener),

    setActive(value) {
      if (value === isActive) return
      isActive = value
      changes.emit(value)
    },
    reset() {
      changes = createEmitter()
    }
  }
}
