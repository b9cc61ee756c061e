import { useEffect, useReducer } from 'react'

const POLL_INTERVAL_MS = 500

/** Renders the component twice a second, because the fakes record what happens without announcing it. */
export function usePolling() {
  const [, countTick] = useReducer((count) => count + 1, 0)

  useEffect(() => {
    const intervalId = setInterval(countTick, POLL_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [])
}
