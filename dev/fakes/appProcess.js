const SYNCHRONOUS_ADAPTERS = ['config', 'clock', 'crypto']

const createPendingPromise = () => new Promise(() => {})

/**
 * One run of the app on a fake platform. After `kill`, its timers never fire and its calls to adapters
 * neither take effect nor settle, so the code stops between two awaits as in a killed process.
 */
export function createAppProcess(platform) {
  const timeoutIds = new Set()
  let isAlive = true

  function guardResult(result) {
    if (typeof result?.then !== 'function') return result
    return result.then(
      (value) => (isAlive ? value : createPendingPromise()),
      (error) => (isAlive ? Promise.reject(error) : createPendingPromise())
    )
  }

  const guardAdapter = (adapter) =>
    new Proxy(adapter, {
      get(target, name) {
        if (typeof target[name] !== 'function') return target[name]
        return (...args) => (isAlive ? guardResult(target[name](...args)) : createPendingPromise())
      }
    })

  const clock = {
    now: () => platform.clock.now(),
    setTimeout(callback, delayMs) {
      if (!isAlive) return 0
      const timeoutId = platform.clock.setTimeout(() => {
        timeoutIds.delete(timeoutId)
        callback()
      }, delayMs)
      timeoutIds.add(timeoutId)
      return timeoutId
    },
    clearTimeout(timeoutId) {
      timeoutIds.delete(timeoutId)
      platform.clock.clearTimeout(timeoutId)
    }
  }

  const adapters = Object.entries(platform).map(([name, adapter]) => {
    const isGuarded = adapter !== null && typeof adapter === 'object' && !SYNCHRONOUS_ADAPTERS.includes(name)
    // A component wrapped in `memo` is an object too.
    return [name, isGuarded && !adapter.$$typeof ? guardAdapter(adapter) : adapter]
  })
  const database = guardAdapter({
    open: async (keyHex) => guardAdapter(await platform.database.open(keyHex)),
    delete: () => platform.database.delete()
  })

  return {
    platform: { ...Object.fromEntries(adapters), clock, database },
    kill() {
      isAlive = false
      timeoutIds.forEach(clock.clearTimeout)
      platform.reset()
    }
  }
}
