import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { createMigrate, FLUSH, PERSIST, persistReducer, REHYDRATE } from 'redux-persist'

import app, { dataDeleted } from './app'
import connectivity from './connectivity'
import contacts from './contacts'
import drafts from './drafts'
import groups from './groups'
import location from './location'
import mapAreas from './mapAreas'
import members from './members'
import messages from './messages'
import { STATE_MIGRATIONS, STATE_VERSION } from './migrations'
import nodes from './nodes'
import outbox from './outbox'
import { PERSISTED_KEYS_BY_SLICE, PERSISTED_SLICE_NAMES } from './persistedSlices'
import positionSharing from './positionSharing'
import profile from './profile'
import readiness from './readiness'
import sos, { sosAlertsReducer } from './sos'
import tracker from './tracker'

const SLICE_REDUCERS = {
  app,
  connectivity,
  contacts,
  drafts,
  groups,
  location,
  mapAreas,
  members,
  messages,
  nodes,
  // One stored value, so that an SOS session and its messages are never saved apart.
  outgoing: combineReducers({ outbox, sos }),
  positionSharing,
  profile,
  readiness,
  sosAlerts: sosAlertsReducer,
  tracker
}

// The development checks warn when they take longer than this, which says nothing about the app.
const CHECK_WARNING_MS = 1000

function createSliceReducer(name, storageEngine) {
  const reducer = (state, action) => SLICE_REDUCERS[name](dataDeleted.match(action) ? undefined : state, action)
  if (!PERSISTED_SLICE_NAMES.includes(name)) return reducer
  return persistReducer(
    {
      key: name,
      storage: storageEngine,
      whitelist: PERSISTED_KEYS_BY_SLICE[name],
      version: STATE_VERSION,
      migrate: createMigrate(STATE_MIGRATIONS[name] ?? {}),
      // After a timeout redux-persist would start empty and overwrite the stored value.
      timeout: 0
    },
    reducer
  )
}

function hasPersistedChange(previousState, state) {
  return PERSISTED_SLICE_NAMES.some((name) =>
    PERSISTED_KEYS_BY_SLICE[name].some((key) => previousState[name][key] !== state[name][key])
  )
}

/** `context` is the thunks' extra argument. `onPersistedChange` runs after each action that changes persisted state. */
export function createStore({ context, storageEngine, onPersistedChange }) {
  const listeners = createListenerMiddleware()
  const store = configureStore({
    reducer: Object.fromEntries(
      Object.keys(SLICE_REDUCERS).map((name) => [name, createSliceReducer(name, storageEngine)])
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: { warnAfter: CHECK_WARNING_MS },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: CHECK_WARNING_MS }
      }).prepend(listeners.middleware)
  })
  listeners.startListening({
    predicate: (action, state, previousState) => hasPersistedChange(previousState, state),
    effect: onPersistedChange
  })
  return { store, startListening: listeners.startListening }
}
