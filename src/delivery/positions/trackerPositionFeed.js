import { selectIsRadioReady, selectNeedsPhonePosition, selectPositionIntervalMs } from '../../store/tracker'
import { SECOND_MS } from '../../tools/durations'
import { createTimer } from '../../tools/timer'
import { watchSelector } from '../watchSelector'

const FIX_TIMEOUT_MS = 30 * SECOND_MS

const selectIsFeedNeeded = (state) => selectIsRadioReady(state) && selectNeedsPhonePosition(state)

/** Gives a connected tracker without GPS one fix of the phone per position interval. Returns `stop`. */
export function startTrackerPositionFeed(context) {
  const { platform, store, meshLink } = context
  const timer = createTimer(platform.clock, feedPosition)

  async function feedPosition() {
    timer.start(selectPositionIntervalMs(store.getState()))
    try {
      const position = await platform.location.getFix({ timeoutMs: FIX_TIMEOUT_MS })
      if (timer.isRunning()) await meshLink.setOwnPosition(position)
    } catch {
      // No fix, or the link was lost: the next interval or the reconnection tries again.
    }
  }

  const stopWatching = watchSelector(context, selectIsFeedNeeded, (isNeeded) =>
    isNeeded ? feedPosition() : timer.stop()
  )

  return () => {
    stopWatching()
    timer.stop()
  }
}
