import { createTimer, delay } from '../../src/tools/timer'

const DEFAULT_COORDINATES = { lat: 46.54321, lon: 12.12345, altitude: 2310, accuracy: 8 }
const WATCH_INTERVALS_MS = { map: 5_000, sos: 15_000, sharing: 60_000, listening: 300_000 }

const createLocationError = (reason) => Object.assign(new Error(`No location fix: ${reason}`), { reason })

export function createFakeLocation({ clock, permissions }) {
  const watchers = new Set()
  let coordinates = DEFAULT_COORDINATES
  let fixDelayMs = 0
  let isEnabled = true

  const createFix = () => ({ altitude: null, accuracy: null, ...coordinates, at: clock.now() })

  function getRefusal() {
    if (permissions.getStatus('location') !== 'granted') return createLocationError('denied')
    return isEnabled ? null : createLocationError('unavailable')
  }

  function notifyWatcher({ onFix, onError }) {
    const refusal = getRefusal()
    if (refusal) onError?.(refusal)
    else if (coordinates) onFix(createFix())
  }

  function stopWatcher(watcher) {
    watcher.timer.stop()
    watchers.delete(watcher)
  }

  const location = {
    async getFix({ timeoutMs }) {
      location.fixRequestCount += 1
      const refusal = getRefusal()
      if (refusal) throw refusal

      const hasFix = coordinates !== null && fixDelayMs <= timeoutMs
      const waitMs = hasFix ? fixDelayMs : timeoutMs
      if (waitMs > 0) await delay(clock, waitMs)
      if (!hasFix || coordinates === null) throw createLocationError('timeout')
      return createFix()
    },
    watch({ mode }, onFix, onError) {
      const watcher = { mode, onFix, onError }
      watcher.timer = createTimer(clock, () => {
        watcher.timer.start(WATCH_INTERVALS_MS[mode])
        notifyWatcher(watcher)
      })
      watcher.timer.start(fixDelayMs)
      watchers.add(watcher)
      return () => stopWatcher(watcher)
    },

    fixRequestCount: 0,
    getWatchModes: () => [...watchers].map(({ mode }) => mode),
    /** `null` means that the receiver gets no fix. Running watches report a new position at once. */
    setPosition(value) {
      coordinates = value
      watchers.forEach(notifyWatcher)
    },
    setFixDelay(delayMs) {
      fixDelayMs = delayMs
    },
    setEnabled(value) {
      isEnabled = value
    },
    reset: () => watchers.forEach(stopWatcher)
  }
  return location
}
