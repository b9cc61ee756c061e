export {
  fixReadinessCheck,
  refreshReadiness,
  setListeningEnabled,
  TEST_ALARM_DELAY_SECONDS,
  testAlarmRequested
} from './actions'
export { selectHasReadinessProblem, selectReadinessChecks } from './checks'
export {
  readinessReducer as default,
  selectDeviceSettings,
  selectIsListeningEnabled,
  selectIsSosAnnounced,
  sosAnnounced
} from './readinessSlice'

export const PERSISTED_KEYS = ['listeningChoice', 'announcedSosSessions']
