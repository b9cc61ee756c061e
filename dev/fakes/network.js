import { createEmitter } from '../../src/tools/emitter'

/**
 * One phone's connection to `transport` (`{ fetch, openSocket }`: the fake server, or a client of the real one).
 * Modes: 'online'; 'offline', in which everything fails at once and the system reports it;
 * 'unresponsive', in which data is discarded with no error, as with one bar of signal.
 */
export function createFakeNetwork({ transport, mode = 'online' }) {
  const connectionChanges = createEmitter()
  const connections = new Set()
  const traffic = { requestCount: 0, socketCount: 0, frameCount: 0, frameByteCount: 0 }

  function failRequest(request) {
    if (mode === 'offline') throw new TypeError('Network request failed')
    return new Promise((resolve, reject) => {
      if (request.signal.aborted) reject(new Error('Aborted'))
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')))
    })
  }

  async function fetch(request) {
    if (mode !== 'online') return failRequest(request)
    traffic.requestCount += 1
    const response = await transport.fetch(request)
    return mode === 'online' ? response : failRequest(request)
  }

  function countFrame(data) {
    traffic.frameCount += 1
    traffic.frameByteCount += data.length
  }

  function openSocket(url, headers) {
    const remote = mode === 'online' ? transport.openSocket(url, headers) : null
    const connection = { isCarryingData: remote !== null, close }
    const socket = {
      send(data) {
        if (!connection.isCarryingData) return
        countFrame(data)
        remote.send(data)
      },
      close: () => close({ code: 1000 })
    }

    function close(event) {
      if (!connections.delete(connection)) return
      connection.isCarryingData = false
      remote?.close()
      if (event) Promise.resolve().then(() => socket.onclose?.(event))
    }

    connections.add(connection)
    if (mode === 'offline') close({ code: 1006 })
    if (remote) {
      traffic.socketCount += 1
      remote.onopen = () => connection.isCarryingData && socket.onopen?.()
      remote.onerror = () => {}
      remote.onclose = ({ code }) => connection.isCarryingData && close({ code })
      remote.onmessage = ({ data }) => {
        if (!connection.isCarryingData) return
        countFrame(data)
        socket.onmessage?.({ data })
      }
    }
    return socket
  }

  /** Makes every open socket half-open: it carries no data again and reports nothing. */
  const halfOpenSockets = () => connections.forEach((connection) => (connection.isCarryingData = false))
  const dropSockets = () => connections.forEach((connection) => connection.close({ code: 1006 }))

  function setMode(newMode) {
    const wasConnected = mode !== 'offline'
    mode = newMode
    if (mode === 'offline') dropSockets()
    if (mode === 'unresponsive') halfOpenSockets()
    if (wasConnected !== (mode !== 'offline')) connectionChanges.emit(!wasConnected)
  }

  return {
    fetch,
    openSocket,
    onChange: connectionChanges.subscribe,

    traffic,
    getMode: () => mode,
    setMode,
    dropSockets,
    halfOpenSockets,
    /** Closes the sockets without telling their owner, as the end of its process does. */
    reset: () => connections.forEach((connection) => connection.close())
  }
}
