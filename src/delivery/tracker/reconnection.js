import { connectionProblemChanged, reconnectionRequested } from '../../store/tracker'
import { getBackoffDelay } from '../../tools/backoff'
import { MINUTE_MS, SECOND_MS } from '../../tools/durations'
import { createTimer } from '../../tools/timer'

const RECONNECT_BACKOFF = { baseMs: 2 * SECOND_MS, maxMs: 5 * MINUTE_MS }

const BLUETOOTH_PROBLEMS = { on: null, off: 'bluetoothOff', unauthorized: 'unauthorized', unsupported: 'unsupported' }
const REPORTED_REASONS = ['unauthorized', 'pairingFailed', 'staleBond']

/**
 * Keeps the link to `bleId` up, without scanning. While the tracker is away the OS holds a pending connect, which
 * needs no timer and wakes a suspended app; only failures back off. Returns a function that stops it.
 */
export function startReconnection({ meshLink, platform, startListening, store }, bleId) {
  const retryTimer = createTimer(platform.clock, () => attemptConnection({ isPending: true }))
  let isBluetoothOn = false
  let failureCount = 0
  // The attempt in progress. Replacing it makes the previous one's outcome irrelevant.
  let currentAttempt = null

  const isLinkDown = () => meshLink.getState().status === 'disconnected'

  async function connect(attempt) {
    // Android throws a SecurityException for a connect after the permission was revoked.
    if ((await platform.permissions.check('bluetooth')) !== 'granted') {
      throw Object.assign(new Error('The Bluetooth permission is not granted'), { reason: 'unauthorized' })
    }
    if (currentAttempt === attempt) await meshLink.connect(bleId, attempt)
  }

  async function attemptConnection({ isPending }) {
    retryTimer.stop()
    if (!isBluetoothOn) return
    const attempt = { isPending }
    currentAttempt = attempt
    const error = await connect(attempt).catch((connectError) => connectError)
    if (currentAttempt !== attempt) return
    currentAttempt = null

    if (!error && !isLinkDown()) {
      failureCount = 0
    } else if (!isPending && error?.reason === 'disconnected') {
      attemptConnection({ isPending: true })
    } else {
      const problem = REPORTED_REASONS.includes(error?.reason) ? error.reason : null
      if (isBluetoothOn) store.dispatch(connectionProblemChanged(problem))
      retryTimer.start(getBackoffDelay(++failureCount, RECONNECT_BACKOFF))
    }
  }

  /** A direct attempt is faster than a pending one, and restarts a pending connect that Android has stalled. */
  function reconnectNow() {
    const isWaiting = currentAttempt
      ? currentAttempt.isPending && meshLink.getState().status === 'connecting'
      : isLinkDown()
    if (!isWaiting || !isBluetoothOn) return
    store.dispatch(connectionProblemChanged(null))
    attemptConnection({ isPending: false })
  }

  const unsubscribers = [
    platform.ble.onStateChange((bluetoothState) => {
      isBluetoothOn = bluetoothState === 'on'
      store.dispatch(connectionProblemChanged(BLUETOOTH_PROBLEMS[bluetoothState]))
      reconnectNow()
    }),
    meshLink.onStateChange(() => {
      if (isLinkDown() && !currentAttempt && !retryTimer.isRunning()) attemptConnection({ isPending: true })
    }),
    platform.appState.onChange((isActive) => isActive && reconnectNow()),
    startListening({ actionCreator: reconnectionRequested, effect: reconnectNow })
  ]

  return function stopReconnection() {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    retryTimer.stop()
    isBluetoothOn = false
    currentAttempt = null
  }
}
