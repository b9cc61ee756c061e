import { MAX_FIX_AGE_MS } from '../../../protocol/positions'
import { SECOND_MS } from '../../../tools/durations'
import { isPositionFresh } from '../isPositionFresh'
import { fixBackdated, fixFailed, fixReceived, selectOwnPosition } from '../locationSlice'

export const FIX_TIMEOUT_MS = 20 * SECOND_MS

/**
 * Returns the last fix, or null, without using the GPS. A fix from before the clock was set back
 * is backdated, so that nobody takes it for a current one.
 */
export function getLastPosition() {
  return (dispatch, getState, { platform }) => {
    const position = selectOwnPosition(getState())
    const now = platform.clock.now()
    if (position && position.at > now) {
      dispatch(fixBackdated({ ...position, at: now - MAX_FIX_AGE_MS - SECOND_MS }))
    }
    return selectOwnPosition(getState())
  }
}

/**
 * Returns a fix less than 2 minutes old, waiting up to 20 seconds for a new one. When none
 * arrives, returns the last known fix or null. Never rejects.
 */
export function getFreshPosition() {
  return async (dispatch, getState, { platform }) => {
    const lastPosition = dispatch(getLastPosition())
    if (isPositionFresh(lastPosition, platform.clock.now())) return lastPosition

    try {
      dispatch(fixReceived(await platform.location.getFix({ timeoutMs: FIX_TIMEOUT_MS })))
    } catch (error) {
      dispatch(fixFailed(error.reason ?? 'unavailable'))
    }
    return dispatch(getLastPosition())
  }
}

/** Stores every fix until the returned function is called. `mode` is 'map', 'sharing' or 'sos'. */
export function watchOwnPosition(mode) {
  return (dispatch, getState, { platform }) =>
    platform.location.watch(
      { mode },
      (position) => dispatch(fixReceived(position)),
      (error) => dispatch(fixFailed(error.reason))
    )
}
