export { startPositionSharing, stopPositionSharing } from './actions'
export {
  positionSharingReducer as default,
  selectIsSharingPosition,
  selectSharingSession,
  selectSharingSessions,
  SHARING_DURATIONS_MS,
  sharingEnded
} from './positionSharingSlice'

export const PERSISTED_KEYS = ['sessions']
