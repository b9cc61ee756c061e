import { PERSISTED_KEYS as contacts } from './contacts'
import { PERSISTED_KEYS as location } from './location'
import { PERSISTED_KEYS as mapAreas } from './mapAreas'
import { PERSISTED_KEYS as nodes } from './nodes'
import { PERSISTED_KEYS as positionSharing } from './positionSharing'
import { PERSISTED_KEYS as readiness } from './readiness'
import { PERSISTED_KEYS as sosAlerts } from './sos'
import { PERSISTED_KEYS as tracker } from './tracker'

/** The keys of each slice that are persisted. Each slice is one stored value, written atomically. */
export const PERSISTED_KEYS_BY_SLICE = {
  contacts,
  drafts: ['byGroupId'],
  groups: ['byId', 'idsToErase'],
  location,
  mapAreas,
  nodes,
  outgoing: ['outbox', 'sos'],
  positionSharing,
  profile: ['displayName', 'language', 'statsConsent', 'createdAt'],
  readiness,
  sosAlerts,
  tracker
}

export const PERSISTED_SLICE_NAMES = Object.keys(PERSISTED_KEYS_BY_SLICE).filter(
  (name) => PERSISTED_KEYS_BY_SLICE[name].length > 0
)
