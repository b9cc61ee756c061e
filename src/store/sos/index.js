import { sosReducer } from './sosSlice'

export * from './readSosAlerts'
export * from './schedule'
export * from './sosAlertsSlice'
export * from './sosSlice'
export * from './actions/sendSos'

export default sosReducer
export * from './mergeUnsavedAlerts'
