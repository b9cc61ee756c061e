import { useEffect, useReducer } from 'react'

import { usePlatform } from './usePlatform'

/** Returns the current time, and renders the component again every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs) {
  const { appState, clock } = usePlatform()
  const [tickCount, countTick] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    // The clock keeps running under a background service, where nothing is visible.
    if (!appState.isActive()) return undefined
    const timerId = clock.setTimeout(countTick, intervalMs)
    return () => clock.clearTimeout(timerId)
  }, [appState, clock, intervalMs, tickCount])

  useEffect(() => appState.onChange(countTick), [appState])

  return clock.now()
}
