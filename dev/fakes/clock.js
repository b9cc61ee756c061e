import { DAY_MS, MINUTE_MS } from '../../src/tools/durations'

const DEFAULT_START_TIME = Date.UTC(2027, 6, 10, 8, 0)
const POLL_INTERVAL_MS = 20

// Captured at import, so that Jest's fake timers cannot stall the virtual clock.
const scheduleMacrotask = globalThis.setImmediate ?? ((callback) => globalThis.scheduler.postTask(callback))

/** Resolves after every pending promise continuation has run. */
const drainMicrotasks = () => new Promise((resolve) => scheduleMacrotask(resolve))

/** The system clock, with the same `advance` and `runUntil` as the virtual one. */
export function createRealClock() {
  const advance = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs))

  async function runUntil(condition, timeoutMs = MINUTE_MS) {
    if (typeof condition !== 'function') return condition
    const endTime = Date.now() + timeoutMs
    while (!(await condition())) {
      if (Date.now() > endTime) throw new Error(`Condition still false after ${timeoutMs} ms: ${condition}`)
      await advance(POLL_INTERVAL_MS)
    }
  }

  return {
    now: () => Date.now(),
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    advance,
    runUntil
  }
}

/** A clock that moves only in `advance` and `runUntil`. Timers with equal due times run in creation order. */
export function createVirtualClock(startTime = DEFAULT_START_TIME) {
  let time = startTime
  let nextId = 1
  // Sorted by descending due time, so that the next timer is the last element.
  const timers = []

  function setTimeout(callback, delayMs = 0) {
    const timer = { id: nextId++, dueTime: time + Math.max(0, delayMs), callback }
    timers.splice(timers.findLastIndex(({ dueTime }) => dueTime > timer.dueTime) + 1, 0, timer)
    return timer.id
  }

  function clearTimeout(timeoutId) {
    const index = timers.findLastIndex(({ id }) => id === timeoutId)
    if (index >= 0) timers.splice(index, 1)
  }

  /** Runs timers until `isDone()` holds or `endTime` is reached. Returns whether `isDone()` held. */
  async function runTimers(endTime, isDone) {
    for (;;) {
      await drainMicrotasks()
      if (await isDone()) return true
      if (timers.length === 0 || timers.at(-1).dueTime > endTime) break
      const timer = timers.pop()
      time = Math.max(time, timer.dueTime)
      timer.callback()
    }
    time = Math.max(time, endTime)
    return false
  }

  /** Advances until a promise settles (and returns its result) or until a predicate, which may be async, holds. */
  async function runUntil(condition, timeoutMs = DAY_MS) {
    if (typeof condition === 'function') {
      if (await runTimers(time + timeoutMs, condition)) return undefined
      throw new Error(`Condition still false after ${timeoutMs} ms of virtual time: ${condition}`)
    }
    let isSettled = false
    const markSettled = () => (isSettled = true)
    Promise.resolve(condition).then(markSettled, markSettled)
    if (await runTimers(time + timeoutMs, () => isSettled)) return condition
    throw new Error(`Promise still pending after ${timeoutMs} ms of virtual time`)
  }

  return {
    now: () => time,
    setTimeout,
    clearTimeout,
    advance: async (durationMs) => void (await runTimers(time + durationMs, () => false)),
    runUntil
  }
}
