import { createAction, createSlice } from '@reduxjs/toolkit'

import { groupRemoved } from '../groups/groupsSlice'

/** An SOS alert or cancel, `{ groupId, id, payload }`, that could not be stored and must be sent all the same. */
export const unsavedSosComposed = createAction('outbox/unsavedSosComposed')

// A composed message is first written here, atomically with its counter and the SOS session. Its entry
// is removed once SQLite has its row, which holds the delivery state of each route from then on.
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { counters: {}, entries: [] },
  reducers: {
    messageComposed(state, { payload: { groupId, id, counter, payload, composedAt } }) {
      state.counters[groupId] = counter
      state.entries.push({ groupId, id, payload, composedAt })
    },
    countersSkipped(state, { payload: { groupId, count } }) {
      state.counters[groupId] = (state.counters[groupId] ?? 0) + count
    },
    entryRestored(state, { payload: entry }) {
      state.entries.push(entry)
    },
    entryRemoved(state, { payload: { id } }) {
      state.entries = state.entries.filter((entry) => entry.id !== id)
    }
  },
  extraReducers: (builder) => {
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      delete state.counters[groupId]
      state.entries = state.entries.filter((entry) => entry.groupId !== groupId)
    })
  }
})

export default outboxSlice.reducer

export const { countersSkipped, entryRemoved, entryRestored, messageComposed } = outboxSlice.actions

export const selectOutboxEntries = (state) => state.outgoing.outbox.entries
export const selectNextCounter = (state, groupId) => (state.outgoing.outbox.counters[groupId] ?? 0) + 1
