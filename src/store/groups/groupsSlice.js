import { createSelector, createSlice } from '@reduxjs/toolkit'

export const MUTED_FOREVER = Number.MAX_SAFE_INTEGER

/** The server accepts this many groups on one socket. */
export const MAX_GROUP_COUNT = 100

const groupsSlice = createSlice({
  name: 'groups',
  initialState: {
    byId: {},
    // Groups that were left, and whose rows and keys may still be on the phone.
    idsToErase: []
  },
  reducers: {
    groupAdded(state, { payload: group }) {
      state.byId[group.id] = group
    },
    groupMuted(state, { payload: { groupId, mutedUntil } }) {
      state.byId[groupId].mutedUntil = mutedUntil
    },
    groupRemoved(state, { payload: { groupId } }) {
      delete state.byId[groupId]
      state.idsToErase.push(groupId)
    },
    groupErased(state, { payload: { groupId } }) {
      state.idsToErase = state.idsToErase.filter((id) => id !== groupId)
    }
  }
})

export default groupsSlice.reducer

export const { groupAdded, groupErased, groupMuted, groupRemoved } = groupsSlice.actions

export const selectGroup = (state, groupId) => state.groups.byId[groupId]
export const selectGroups = createSelector([(state) => state.groups.byId], (byId) => Object.values(byId))
export const selectGroupIdsToErase = (state) => state.groups.idsToErase

export const isGroupMuted = (group, now) => group.mutedUntil !== null && now < group.mutedUntil
