import { sharingEnded, sharingStarted } from './positionSharingSlice'

/** Rejects, with sharing switched off, when the session cannot be stored. */
export const startPositionSharing =
  (groupId, durationMs) =>
  async (dispatch, getState, { platform, flush }) => {
    const startedAt = platform.clock.now()
    dispatch(sharingStarted({ groupId, startedAt, endsAt: startedAt + durationMs }))
    try {
      await flush()
    } catch (error) {
      dispatch(sharingEnded({ groupId }))
      throw error
    }
  }

/** Stops at once. Rejects when the change cannot be stored, in which case a restart would resume the session. */
export const stopPositionSharing =
  (groupId) =>
  (dispatch, getState, { flush }) => {
    dispatch(sharingEnded({ groupId }))
    return flush()
  }
