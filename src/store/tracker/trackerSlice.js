import { createAction, createSlice } from '@reduxjs/toolkit'

export const PERSISTED_KEYS = ['tracker', 'groupChannels']

const initialState = {
  // The paired tracker as last reported. `setupStatus` is 'undecided', 'kept', 'incomplete' or 'complete'.
  tracker: null,
  // [{ id, groupId, groupName, isWrittenByApp }]. An entry outlives its group until the tracker's slot is cleared.
  groupChannels: [],
  linkStatus: 'disconnected',
  connectionProblem: null,
  hasChannelError: false,
  setupStep: null
}

const trackerSlice = createSlice({
  name: 'tracker',
  initialState,
  reducers: {
    trackerPaired(state, { payload: { bleId, name, device } }) {
      state.tracker = {
        ...device,
        bleId,
        name,
        setupStatus: 'undecided',
        configuredByApp: false,
        style: null,
        isPositionSharingOff: false
      }
    },
    trackerUnpaired: ({ linkStatus }) => ({ ...initialState, linkStatus }),
    linkChanged(state, { payload: { status, device } }) {
      state.linkStatus = status
      if (status !== 'connected') return
      state.connectionProblem = null
      if (state.tracker) Object.assign(state.tracker, device)
    },
    connectionProblemChanged(state, { payload: problem }) {
      state.connectionProblem = problem
    },
    setupKept(state) {
      if (state.tracker?.setupStatus === 'undecided') state.tracker.setupStatus = 'kept'
    },
    setupProgressed(state, { payload: step }) {
      state.setupStep = step
      if (state.tracker) state.tracker.setupStatus = 'incomplete'
    },
    setupCompleted(state, { payload: { style } }) {
      state.setupStep = null
      if (state.tracker) Object.assign(state.tracker, { setupStatus: 'complete', configuredByApp: true, style })
    },
    setupFailed(state) {
      state.setupStep = null
    },
    groupChannelsRecorded(state, { payload: entries }) {
      for (const entry of entries) {
        const current = state.groupChannels.find(({ id }) => id === entry.id)
        if (current) current.isWrittenByApp ||= entry.isWrittenByApp
        else state.groupChannels.push(entry)
      }
    },
    groupChannelsForgotten(state, { payload: channelIds }) {
      state.groupChannels = state.groupChannels.filter(({ id }) => !channelIds.includes(id))
    },
    channelWriteSettled(state, { payload: { hasError } }) {
      state.hasChannelError = hasError
    },
    positionSharingChosen(state, { payload: { isOff } }) {
      if (state.tracker) state.tracker.isPositionSharingOff = isOff
    }
  }
})

export const {
  channelWriteSettled,
  connectionProblemChanged,
  groupChannelsForgotten,
  groupChannelsRecorded,
  linkChanged,
  positionSharingChosen,
  setupCompleted,
  setupFailed,
  setupKept,
  setupProgressed,
  trackerPaired,
  trackerUnpaired
} = trackerSlice.actions

/** Asks the tracker service for a connection attempt now, whatever its backoff. */
export const reconnectionRequested = createAction('tracker/reconnectionRequested')

/** Splits MeshLink's state into the payload of `linkChanged`. The airtime changes too often to persist. */
export const toLinkReport = ({ status, airUtilTx, ...device }) => ({ status, device })

export const trackerReducer = trackerSlice.reducer
