import { createAction, createSlice } from '@reduxjs/toolkit'

/** Resets every slice. */
export const dataDeleted = createAction('app/dataDeleted')

const appSlice = createSlice({
  name: 'app',
  initialState: {
    status: 'starting',
    isForeground: false,
    visibleGroupId: null,
    navigationRequest: null,
    // Whether the last write to each store failed.
    writeFailures: { state: false, database: false }
  },
  reducers: {
    statusChanged(state, { payload: status }) {
      state.status = status
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground
    },
    chatShown(state, { payload: { groupId } }) {
      state.visibleGroupId = groupId
    },
    chatHidden(state, { payload: { groupId } }) {
      if (state.visibleGroupId === groupId) state.visibleGroupId = null
    },
    navigationRequested(state, { payload: target }) {
      state.navigationRequest = target
    },
    navigationHandled(state) {
      state.navigationRequest = null
    },
    writeFailed(state, { payload: storeName }) {
      state.writeFailures[storeName] = true
    },
    writeSucceeded(state, { payload: storeName }) {
      state.writeFailures[storeName] = false
    }
  }
})

export default appSlice.reducer

export const {
  chatHidden,
  chatShown,
  foregroundChanged,
  navigationHandled,
  navigationRequested,
  statusChanged,
  writeFailed,
  writeSucceeded
} = appSlice.actions

/** 'starting', 'ready' or 'storageFailure'. */
export const selectAppStatus = (state) => state.app.status
export const selectHasWriteFailure = (state) => state.app.writeFailures.state || state.app.writeFailures.database
export const selectIsForeground = (state) => state.app.isForeground
export const selectVisibleGroupId = (state) => state.app.visibleGroupId
export const selectIsChatVisible = (state, groupId) => state.app.isForeground && state.app.visibleGroupId === groupId
export const selectNavigationRequest = (state) => state.app.navigationRequest
