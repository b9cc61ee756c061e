import { createSlice } from '@reduxjs/toolkit'

import { groupRemoved } from '../groups'

const getSessionKey = ({ memberId, sosCounter }) => `${memberId}:${sosCounter}`

const readinessSlice = createSlice({
  name: 'readiness',
  initialState: {
    /** The user's choice of the background listening switch, or null for the operating system's default. */
    listeningChoice: null,
    /** The SOS sessions that need no further alarm: arrays of `<memberId>:<sosCounter>` by groupId. */
    announcedSosSessions: {},
    /** The phone's settings as `refreshReadiness` last read them, or null before that. */
    deviceSettings: null
  },
  reducers: {
    listeningChosen(state, { payload: isEnabled }) {
      state.listeningChoice = isEnabled
    },
    sosAnnounced(state, { payload: session }) {
      const keys = (state.announcedSosSessions[session.groupId] ??= [])
      if (!keys.includes(getSessionKey(session))) keys.push(getSessionKey(session))
    },
    deviceSettingsRead(state, { payload }) {
      state.deviceSettings = payload
    }
  },
  extraReducers: (builder) => {
    builder.addCase(groupRemoved, (state, { payload: { groupId } }) => {
      delete state.announcedSosSessions[groupId]
    })
  }
})

export const readinessReducer = readinessSlice.reducer
export const { deviceSettingsRead, listeningChosen, sosAnnounced } = readinessSlice.actions

export const selectDeviceSettings = (state) => state.readiness.deviceSettings

/** On by default on Android only: on iOS, listening keeps location updates running and costs more battery. */
export const selectIsListeningEnabled = (state, os) => state.readiness.listeningChoice ?? os === 'android'

export const selectIsSosAnnounced = (state, session) =>
  state.readiness.announcedSosSessions[session.groupId]?.includes(getSessionKey(session)) ?? false
