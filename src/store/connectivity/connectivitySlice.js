import { createAction, createSelector, createSlice } from '@reduxjs/toolkit'

import { selectHasGroupChannel, selectIsRadioReady } from '../tracker'

/** Asks for a connection to the server and for the newest events of every group. */
export const syncRequested = createAction('connectivity/syncRequested')

const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasInternet: false, radioWaitReason: null },
  reducers: {
    internetChanged(state, { payload: hasInternet }) {
      state.hasInternet = hasInternet
    },
    radioWaitChanged(state, { payload: reason }) {
      state.radioWaitReason = reason
    }
  }
})

export default connectivitySlice.reducer

export const { internetChanged, radioWaitChanged } = connectivitySlice.actions

/** Whether the server's socket has answered recently. */
export const selectHasInternet = (state) => state.connectivity.hasInternet

export const selectHasGroupRadio = (state, groupId) =>
  selectIsRadioReady(state) && selectHasGroupChannel(state, groupId)

/** Why a message waits although the radio is available: null, 'dutyCycle' or 'airtimeBudget'. */
export const selectRadioWaitReason = (state) => state.connectivity.radioWaitReason

const toConnectivity = (internet, radio) => ({ internet, radio })

export const selectConnectivity = createSelector(
  [selectHasInternet, (state) => selectIsRadioReady(state)],
  toConnectivity
)
export const selectGroupConnectivity = createSelector([selectHasInternet, selectHasGroupRadio], toConnectivity)
