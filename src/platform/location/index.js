import { MINUTE_MS, SECOND_MS } from '../../tools/durations'
import { createTimer } from '../../tools/timer'
import { createNativeWatch } from './nativeWatch'

const MODES = {
  fix: { intervalMs: SECOND_MS, isPrecise: true },
  map: { intervalMs: 5 * SECOND_MS, isPrecise: true },
  sos: { intervalMs: 15 * SECOND_MS, isPrecise: true },
  sharing: { intervalMs: MINUTE_MS, isPrecise: true },
  listening: { intervalMs: 5 * MINUTE_MS, isPrecise: false }
}

// The first update of a watch is often cached, or derived from a cell tower.
const MAX_NEW_FIX_AGE_MS = 10 * SECOND_MS
const SUFFICIENT_ACCURACY_METERS = 100

const createLocationError = (reason) => Object.assign(new Error(`No location fix: ${reason}`), { reason })
const getAccuracy = (position) => position?.accuracy ?? Infinity

/** iOS updates every second whatever the interval. A watcher gets one fix per interval, and any much better one. */
function isFixDue({ settings, lastFix }, fix) {
  if (!lastFix || getAccuracy(fix) < getAccuracy(lastFix) / 2) return true
  return Math.abs(fix.at - lastFix.at) >= settings.intervalMs - SECOND_MS
}

/** Merges all watchers and single fixes into one native watch, which runs with the most demanding settings. */
export function createLocation({ clock, appState, permissions }) {
  const watchers = new Set()
  const nativeWatch = createNativeWatch({ clock, onFix: distributeFix, onError: distributeError })

  function distributeFix(fix) {
    for (const watcher of [...watchers].filter((candidate) => isFixDue(candidate, fix))) {
      watcher.lastFix = fix
      watcher.onFix(fix)
    }
  }

  function distributeError(reason) {
    for (const { onError } of [...watchers]) onError?.(createLocationError(reason))
  }

  function updateNativeWatch() {
    const [settings] = [...watchers].map((watcher) => watcher.settings).sort((a, b) => a.intervalMs - b.intervalMs)
    if (settings) nativeWatch.start(settings)
    else nativeWatch.stop()
  }

  function watch({ mode }, onFix, onError) {
    const watcher = { settings: MODES[mode], lastFix: null, onFix, onError }
    watchers.add(watcher)
    updateNativeWatch()
    return () => {
      if (watchers.delete(watcher)) updateNativeWatch()
    }
  }

  /** Resolves with the first accurate fix, or at the timeout with the best one. */
  async function getFix({ timeoutMs }) {
    // iOS reports no error while the user has not yet been asked.
    if ((await permissions.check('location')) !== 'granted') throw createLocationError('denied')

    return new Promise((resolve, reject) => {
      let bestFix = null
      const timer = createTimer(clock, () => finish(createLocationError('timeout')))
      const stopWatch = watch({ mode: 'fix' }, considerFix, finish)
      timer.start(timeoutMs)

      function considerFix(fix) {
        if (clock.now() - fix.at > MAX_NEW_FIX_AGE_MS) return
        if (getAccuracy(fix) <= getAccuracy(bestFix)) bestFix = fix
        if (getAccuracy(fix) <= SUFFICIENT_ACCURACY_METERS) finish()
      }

      function finish(error) {
        timer.stop()
        stopWatch()
        if (bestFix) resolve(bestFix)
        else reject(error)
      }
    })
  }

  // A watch that was refused does not resume by itself once the user has changed the settings.
  appState.onChange((isActive) => isActive && updateNativeWatch())

  return { getFix, watch }
}
