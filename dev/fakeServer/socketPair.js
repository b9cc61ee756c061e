const CONNECTING = 0
const OPEN = 1
const CLOSING = 2
const CLOSED = 3

/**
 * Creates both ends of an in-process WebSocket. `client` has the WebSocket interface, and the server
 * uses `send` and `close`. Every callback runs in its own microtask, in the order of the calls.
 */
export function createSocketPair({ onOpen, onText, onClose }) {
  let isOpenOnServer = true

  const client = {
    readyState: CONNECTING,
    onopen: null,
    onmessage: null,
    onclose: null,
    onerror: null,

    send(data) {
      if (client.readyState === CONNECTING) throw new DOMException('The socket is not open.', 'InvalidStateError')
      if (client.readyState === OPEN) scheduleMicrotask(() => isOpenOnServer && onText(data))
    },

    close(code = 1005) {
      if (client.readyState >= CLOSING) return
      client.readyState = CLOSING
      scheduleMicrotask(() => close(code))
    }
  }

  function send(data) {
    scheduleMicrotask(() => client.readyState === OPEN && client.onmessage?.({ data }))
  }

  function close(code) {
    if (!isOpenOnServer) return
    isOpenOnServer = false
    onClose()
    scheduleMicrotask(() => {
      client.readyState = CLOSED
      client.onclose?.({ code, reason: '' })
    })
  }

  scheduleMicrotask(() => {
    if (client.readyState !== CONNECTING || !isOpenOnServer) return
    client.readyState = OPEN
    onOpen()
    client.onopen?.({})
  })

  return { client, send, close }
}

// Jest's fake timers replace queueMicrotask, but not promises.
function scheduleMicrotask(callback) {
  Promise.resolve().then(callback)
}
