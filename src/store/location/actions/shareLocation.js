import { MINUTE_MS } from '../../../tools/durations'
import { selectGroup } from '../../groups'
import { sendLocationMessage } from '../../outbox'
import { selectIsLocating, selectPendingShares, shareFinished, shareRequested } from '../locationSlice'
import { getFreshPosition, getLastPosition } from './ownPosition'

// After this long, a tap is no longer consent to share where the user is now.
const MAX_REQUEST_AGE_MS = 10 * MINUTE_MS

function finishShare(groupId, positionPromise) {
  return async (dispatch, getState) => {
    try {
      const position = await positionPromise
      if (selectGroup(getState(), groupId)) await dispatch(sendLocationMessage(groupId, position))
    } finally {
      dispatch(shareFinished({ groupId }))
    }
  }
}

/**
 * Sends the phone's location to the group, or "Location unavailable" with the last known fix.
 * The request is persisted, because the app can be killed while it waits for the fix.
 */
export function shareLocation(groupId) {
  return async (dispatch, getState, { platform, flush }) => {
    if (selectIsLocating(getState(), groupId)) return

    dispatch(shareRequested({ groupId, requestedAt: platform.clock.now() }))
    // A failed write is reported by sendLocationMessage, which flushes again.
    const positionPromise = Promise.allSettled([dispatch(getFreshPosition()), flush()]).then(
      ([{ value: position }]) => position
    )
    await dispatch(finishShare(groupId, positionPromise))
  }
}

/** Finishes the location requests that a restart interrupted. */
export function resumeLocationShares() {
  return (dispatch, getState, { platform }) => {
    const shares = Object.entries(selectPendingShares(getState())).map(([groupId, requestedAt]) => {
      const isRecent = Math.abs(platform.clock.now() - requestedAt) < MAX_REQUEST_AGE_MS
      const position = dispatch(isRecent ? getFreshPosition() : getLastPosition())
      return dispatch(finishShare(groupId, position))
    })
    return Promise.allSettled(shares)
  }
}
