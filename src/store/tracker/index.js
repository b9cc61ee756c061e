export {
  addGroupChannel,
  choosePositionChannel,
  clearAppChannels,
  getRadioChannelUrl,
  recordGroupChannels,
  removeChannel,
  syncChannels
} from './actions/channels'
export { cancelPairing, pairTracker, scanForTrackers, unpairTracker } from './actions/pairing'
export { keepTrackerSetup, selectSetupPositionGroup, setUpTracker } from './actions/setup'
export * from './selectors'
export {
  connectionProblemChanged,
  trackerReducer as default,
  linkChanged,
  PERSISTED_KEYS,
  reconnectionRequested,
  toLinkReport
} from './trackerSlice'
