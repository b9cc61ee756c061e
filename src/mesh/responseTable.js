/**
 * Matches responses to the requests that wait for them. The promises never reject: without a response they
 * resolve to `{ failure: 'timeout' | 'disconnected' }`, so a caller may stop waiting for one.
 */
export function createResponseTable(clock) {
  const entries = new Map()
  let isClosed = false

  function resolveResponse(key, response) {
    const entry = entries.get(key)
    if (!entry) return
    entries.delete(key)
    clock.clearTimeout(entry.timeoutId)
    entry.resolve(response)
  }

  function waitForResponse(key, timeoutMs) {
    if (isClosed) return Promise.resolve({ failure: 'disconnected' })
    resolveResponse(key, { failure: 'timeout' })
    return new Promise((resolve) => {
      const timeoutId = clock.setTimeout(() => resolveResponse(key, { failure: 'timeout' }), timeoutMs)
      entries.set(key, { resolve, timeoutId })
    })
  }

  function close() {
    isClosed = true
    for (const key of [...entries.keys()]) resolveResponse(key, { failure: 'disconnected' })
  }

  return { waitForResponse, resolveResponse, close }
}
