import { createEmitter } from '../../../src/tools/emitter'

export function createFakePushGateway() {
  const registeredTokens = []
  let events = createEmitter()
  let isReachable = true

  return {
    async register(token) {
      if (!isReachable) throw new Error('The push gateway is unreachable')
      registeredTokens.push(token)
    },
    onMessage: (listener) => events.subscribe(listener),

    registeredTokens,
    injectEvent: (event = {}) => events.emit(event),
    setReachable(value) {
      isReachable = value
    },
    reset() {
      events = createEmitter()
    }
  }
}
