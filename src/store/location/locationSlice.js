import { createSlice } from '@reduxjs/toolkit'

import { SECOND_MS } from '../../tools/durations'

// A watch delivers up to one fix a second; only one per interval is written to storage.
const SAVE_INTERVAL_MS = 30 * SECOND_MS

export const PERSISTED_KEYS = ['savedFix', 'pendingShares']

const locationSlice = createSlice({
  name: 'location',
  initialState: {
    latestFix: null,
    savedFix: null,
    errorReason: null,
    /** Time of the tap on "Send location", by groupId, until its message is in the outbox. */
    pendingShares: {}
  },
  reducers: {
    fixReceived(state, { payload: position }) {
      state.latestFix = position
      state.errorReason = null
      if (!state.savedFix || Math.abs(position.at - state.savedFix.at) >= SAVE_INTERVAL_MS) {
        state.savedFix = position
      }
    },
    fixFailed(state, { payload: reason }) {
      state.errorReason = reason
    },
    fixBackdated(state, { payload: position }) {
      state.latestFix = position
      state.savedFix = position
    },
    shareRequested(state, { payload: { groupId, requestedAt } }) {
      state.pendingShares[groupId] = requestedAt
    },
    shareFinished(state, { payload: { groupId } }) {
      delete state.pendingShares[groupId]
    }
  }
})

export const locationReducer = locationSlice.reducer
export const { fixReceived, fixFailed, fixBackdated, shareRequested, shareFinished } = locationSlice.actions

export const selectOwnPosition = (state) => state.location.latestFix ?? state.location.savedFix
export const selectLocationErrorReason = (state) => state.location.errorReason
export const selectPendingShares = (state) => state.location.pendingShares
export const selectIsLocating = (state, groupId) => groupId in state.location.pendingShares
