import { createSlice } from '@reduxjs/toolkit'

import { HOUR_MS } from '../../tools/durations'

export const SHARING_DURATIONS_MS = [HOUR_MS, 4 * HOUR_MS, 8 * HOUR_MS]

const positionSharingSlice = createSlice({
  name: 'positionSharing',
  initialState: { sessions: {} },
  reducers: {
    sharingStarted(state, { payload: { groupId, startedAt, endsAt } }) {
      state.sessions[groupId] = { groupId, startedAt, endsAt }
    },
    sharingEnded(state, { payload: { groupId } }) {
      delete state.sessions[groupId]
    }
  }
})

export const { sharingEnded, sharingStarted } = positionSharingSlice.actions
export const positionSharingReducer = positionSharingSlice.reducer

/** Sessions `{ groupId, startedAt, endsAt }` by group id. */
export const selectSharingSessions = (state) => state.positionSharing.sessions
export const selectSharingSession = (state, groupId) => selectSharingSessions(state)[groupId] ?? null
export const selectIsSharingPosition = (state) => Object.keys(selectSharingSessions(state)).length > 0
