import { getBackoffDelay } from './backoff'
import { createTimer } from './timer'

const RETRY_BACKOFF = { baseMs: 1000, maxMs: 60_000 }

/**
 * A background job that never overlaps itself. `request()` during a run causes one more run.
 * A failed run is retried with backoff, or after the error's `retryAfterMs`; `request()` does not shorten
 * that wait, and `requestNow()` does. Errors are logged unless they are marked `isExpected`.
 */
export function createTask(clock, run) {
  const retryTimer = createTimer(clock, request)
  let isRequested = false
  let isRunning = false
  let isStopped = false
  let skipsBackoff = false
  let failureCount = 0

  async function request() {
    isRequested = true
    if (isRunning) return
    isRunning = true
    while (isRequested && !isStopped && !retryTimer.isRunning()) {
      isRequested = false
      skipsBackoff = false
      try {
        await run({ isStopped: () => isStopped })
        failureCount = 0
      } catch (error) {
        scheduleRetry(error)
      }
    }
    isRunning = false
  }

  function scheduleRetry(error) {
    if (isStopped || skipsBackoff) return
    if (!error.isExpected) console.warn('Background task failed:', error)
    failureCount += 1
    retryTimer.start(error.retryAfterMs ?? getBackoffDelay(failureCount, RETRY_BACKOFF))
  }

  return {
    request: () => void request(),
    requestNow() {
      retryTimer.stop()
      skipsBackoff = true
      request()
    },
    stop() {
      isStopped = true
      retryTimer.stop()
    }
  }
}
