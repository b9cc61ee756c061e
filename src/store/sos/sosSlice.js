import { createSlice } from '@reduxjs/toolkit'

import { groupRemoved } from '../groups/groupsSlice'
import { messageComposed } from '../outbox/outboxSlice'
import { getNextSosTime } from './schedule'

// The session changes only with the messages that it sends. It is persisted in one value with the
// outbox, so a restart never finds a session without its alert, or a cancel with a running session.
const sosSlice = createSlice({
  name: 'sos',
  initialState: { session: null },
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(messageComposed, (state, { payload: message }) => {
      if (message.kind === 'sos_cancel') state.session = null
      if (message.kind !== 'sos') return

      state.session ??= {
        groupId: message.groupId,
        sosCounter: message.counter,
        startedAt: message.composedAt,
        alertCount: 0
      }
      state.session.alertCount += 1
      state.session.lastAlertAt = message.composedAt
    })
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      if (state.session?.groupId === groupId) state.session = null
    })
  }
})

export const sosReducer = sosSlice.reducer

/** This phone's active SOS, or null. `alertCount` counts composed alerts, sent or not. */
export const selectSosSession = (state) => state.outgoing.sos.session

export function selectNextSosTime(state) {
  const session = selectSosSession(state)
  return session && getNextSosTime(session)
}
