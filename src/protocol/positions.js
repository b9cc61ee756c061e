import { MINUTE_MS } from '../tools/durations'
import { getDistanceMeters } from '../tools/geometry'

/** A fix older than this is not sent as the current location. */
export const MAX_FIX_AGE_MS = 2 * MINUTE_MS

// An accuracy radius up to this value counts as precise; an unknown accuracy does too.
const MAX_PRECISE_ACCURACY_METERS = 200

const getAccuracy = (position) => position.accuracy ?? 0

/**
 * An older position never replaces a newer one. A newer but coarse position replaces a more accurate one
 * only when it proves that its owner has moved.
 */
export function shouldReplacePosition(current, candidate) {
  if (!current) return true
  if (candidate.at < current.at) return false
  const isCoarser = getAccuracy(candidate) > Math.max(MAX_PRECISE_ACCURACY_METERS, getAccuracy(current))
  if (!isCoarser) return true
  return (
    candidate.at > current.at && getDistanceMeters(current, candidate) > getAccuracy(candidate) + getAccuracy(current)
  )
}
