import { createEmitter } from '../tools/emitter'

/** An emitter that keeps its latest event for the first listener: the event that launched the app precedes it. */
export function createBufferedEmitter() {
  const emitter = createEmitter()
  let listenerCount = 0
  let pendingEvents = []

  return {
    emit(event) {
      if (listenerCount === 0) pendingEvents = [event]
      else emitter.emit(event)
    },
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener)
      listenerCount += 1
      pendingEvents.splice(0).forEach((event) => listener(event))
      return () => {
        if (unsubscribe()) listenerCount -= 1
      }
    }
  }
}
