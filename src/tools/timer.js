/** A one-shot timer. `start` replaces a pending timeout. */
export function createTimer(clock, callback) {
  let timeoutId = null

  function stop() {
    if (timeoutId !== null) clock.clearTimeout(timeoutId)
    timeoutId = null
  }

  function start(delayMs) {
    stop()
    timeoutId = clock.setTimeout(() => {
      timeoutId = null
      callback()
    }, delayMs)
  }

  return { start, stop, isRunning: () => timeoutId !== null }
}

export const delay = (clock, delayMs) => new Promise((resolve) => clock.setTimeout(resolve, delayMs))

/** Settles like `promise`, or rejects after `timeoutMs` with an error whose `reason` is 'timeout'. */
export function withTimeout(clock, promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = clock.setTimeout(
      () => reject(Object.assign(new Error(`Timeout after ${timeoutMs} ms`), { reason: 'timeout' })),
      timeoutMs
    )
    promise.finally(() => clock.clearTimeout(timeoutId)).then(resolve, reject)
  })
}
