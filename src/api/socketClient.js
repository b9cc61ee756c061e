import { parseJsonObject } from '../protocol/json'
import { getBackoffDelay } from '../tools/backoff'
import { MINUTE_MS, SECOND_MS } from '../tools/durations'
import { createEmitter } from '../tools/emitter'
import { getRandomDelay } from '../tools/random'
import { createTimer } from '../tools/timer'
import { formatAuthorization, REQUEST_TIMEOUT_MS } from './httpClient'
import { isHeadsFrame, isLogEvent } from './serverData'

const UNAUTHORIZED_CLOSE_CODE = 4401

const ACTIVE_PING_INTERVAL_MS = 25 * SECOND_MS
// Longer than the server's heartbeat of 120 s, which makes pings unnecessary while the connection is alive.
const IDLE_PING_INTERVAL_MS = 135 * SECOND_MS

const RECONNECT_BASE_MS = SECOND_MS
const MAX_ACTIVE_RECONNECT_DELAY_MS = 20 * SECOND_MS
const MAX_IDLE_RECONNECT_DELAY_MS = MINUTE_MS
// With no network at all, the system reports the change that is worth an attempt.
const MAX_DISCONNECTED_RECONNECT_DELAY_MS = 5 * MINUTE_MS

/**
 * Keeps one socket to the server open between `start` and `stop`. It counts as online from the first frame
 * that it receives until a ping goes unanswered: an open socket alone proves nothing with one bar of signal.
 */
export function createSocketClient({
  platform: { config, clock, crypto, network, appState },
  keyring,
  registerDevice
}) {
  const frames = createEmitter()
  const openings = createEmitter()
  const statusChanges = createEmitter()
  const answerTimer = createTimer(clock, handleFailure)
  const pingTimer = createTimer(clock, ping)
  const reconnectTimer = createTimer(clock, connect)
  let socket = null
  let isOpen = false
  let isOnline = false
  let hasNetwork = true
  let failureCount = 0
  let stopNetworkListener = null

  function setOnline(value) {
    if (isOnline === value) return
    isOnline = value
    statusChanges.emit(value)
  }

  function send(frame) {
    if (isOpen) socket.send(JSON.stringify(frame))
  }

  function ping() {
    send({ type: 'ping' })
    if (!answerTimer.isRunning()) answerTimer.start(REQUEST_TIMEOUT_MS)
  }

  function handleFrame({ data }) {
    const frame = parseJsonObject(data)
    if (!frame) return
    answerTimer.stop()
    failureCount = 0
    // Only a pong carries the log heads that reveal a lost event, so other frames do not postpone the ping.
    if (frame.type === 'pong' || !pingTimer.isRunning()) {
      pingTimer.start(appState.isActive() ? ACTIVE_PING_INTERVAL_MS : IDLE_PING_INTERVAL_MS)
    }
    setOnline(true)
    if (isLogEvent(frame) || isHeadsFrame(frame)) frames.emit(frame)
  }

  function handleOpen() {
    isOpen = true
    openings.emit()
    // The answer gets a full timeout of its own, however long the handshake took.
    answerTimer.stop()
    ping()
  }

  async function handleClose({ code }) {
    handleFailure()
    if (code !== UNAUTHORIZED_CLOSE_CODE) return
    try {
      await registerDevice()
      if (failureCount === 1 && reconnectTimer.isRunning()) connect()
    } catch {
      // The next connection is refused again, and registers again.
    }
  }

  function connect() {
    reconnectTimer.stop()
    const url = `${config.serverOrigin.replace(/^http/, 'ws')}/ws`
    socket = network.openSocket(url, { Authorization: formatAuthorization(keyring.getCredentials()) })
    Object.assign(socket, { onopen: handleOpen, onmessage: handleFrame, onclose: handleClose })
    answerTimer.start(REQUEST_TIMEOUT_MS)
  }

  function disconnect() {
    const abandonedSocket = socket
    if (abandonedSocket) {
      // Android ignores close() while connecting, and the socket can still open later.
      Object.assign(abandonedSocket, { onopen: () => abandonedSocket.close(), onmessage: null, onclose: null })
      abandonedSocket.close()
    }
    socket = null
    isOpen = false
    answerTimer.stop()
    pingTimer.stop()
    reconnectTimer.stop()
    setOnline(false)
  }

  function getMaxReconnectDelay() {
    if (!hasNetwork) return MAX_DISCONNECTED_RECONNECT_DELAY_MS
    return appState.isActive() ? MAX_ACTIVE_RECONNECT_DELAY_MS : MAX_IDLE_RECONNECT_DELAY_MS
  }

  function handleFailure() {
    disconnect()
    failureCount += 1
    const maxMs = getBackoffDelay(failureCount, { baseMs: RECONNECT_BASE_MS, maxMs: getMaxReconnectDelay() })
    // Jitter keeps all phones from returning at once after a server restart.
    reconnectTimer.start(getRandomDelay(crypto, { minMs: maxMs / 2, maxMs }))
  }

  /** Pings an open socket, or connects without waiting for the backoff. */
  function probe() {
    if (isOpen) ping()
    else if (reconnectTimer.isRunning()) connect()
  }

  function handleNetworkChange(isConnected) {
    hasNetwork = isConnected
    if (isConnected) failureCount = 0
    if (isConnected || isOpen) probe()
  }

  return {
    start() {
      failureCount = 0
      stopNetworkListener = network.onChange(handleNetworkChange)
      connect()
    },
    stop() {
      stopNetworkListener?.()
      stopNetworkListener = null
      disconnect()
    },
    probe,
    /** Sends `frame` if the socket is open. Delivery is best effort. */
    send,
    isOnline: () => isOnline,
    onOpen: openings.subscribe,
    /** Reports log events and `joined` and `pong` frames. The event of an upload makes `message:ack` redundant. */
    onFrame: frames.subscribe,
    onStatusChange: statusChanges.subscribe
  }
}
