import { createSelector, createSlice } from '@reduxjs/toolkit'

import { groupRemoved } from '../groups/groupsSlice'

export const PERSISTED_KEYS = ['hiddenCounters']

const NO_ALERTS = []

const sosAlertsSlice = createSlice({
  name: 'sosAlerts',
  initialState: {
    /** The latest SOS session of each member, this phone's included, by groupId. Read from SQLite. */
    alertsByGroup: {},
    /** The counter at which the user hid an alert, by groupId and memberId. */
    hiddenCounters: {}
  },
  reducers: {
    sosAlertsLoaded(state, { payload: { groupId, alerts } }) {
      state.alertsByGroup[groupId] = alerts
    },
    sosAlertHidden(state, { payload: { groupId, memberId, counter } }) {
      state.hiddenCounters[groupId] ??= {}
      state.hiddenCounters[groupId][memberId] = counter
    }
  },
  extraReducers: (builder) => {
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      delete state.alertsByGroup[groupId]
      delete state.hiddenCounters[groupId]
    })
  }
})

export const sosAlertsReducer = sosAlertsSlice.reducer
export const { sosAlertsLoaded, sosAlertHidden } = sosAlertsSlice.actions

const selectGroupSosAlerts = (state, groupId) => state.sosAlerts.alertsByGroup[groupId] ?? NO_ALERTS

/** The member's latest SOS session, active or cancelled, or undefined. */
export const selectSosAlert = (state, groupId, memberId) =>
  selectGroupSosAlerts(state, groupId).find((alert) => alert.memberId === memberId)

/** The stored state of one of this phone's sessions, or undefined while its first alert is not stored. */
export function selectOwnSosAlert(state, session) {
  return selectGroupSosAlerts(state, session.groupId).find(
    (alert) => alert.isOwn && alert.sosCounter === session.sosCounter
  )
}

/** Active sessions of other members, newest first. The next repeat of a hidden one shows it again. */
export const selectIncomingSosAlerts = createSelector(
  [(state) => state.sosAlerts.alertsByGroup, (state) => state.sosAlerts.hiddenCounters],
  (alertsByGroup, hiddenCounters) =>
    Object.values(alertsByGroup)
      .flat()
      .filter((alert) => !alert.isOwn && !alert.isCancelled)
      .map((alert) => ({
        ...alert,
        isHidden: hiddenCounters[alert.groupId]?.[alert.memberId] === alert.counter
      }))
      .sort((first, second) => second.startedAt - first.startedAt)
)

export const selectHasQueuedSosCancel = (state) =>
  Object.values(state.sosAlerts.alertsByGroup).some((alerts) => alerts.some(({ cancel }) => cancel?.state === 'queued'))
