import { useSelector } from 'react-redux'

import { selectOwnPosition } from '../../store/location'
import { MINUTE_MS } from '../../tools/durations'
import { getOffset } from '../map/panel/offsets'
import { useOffsetText } from '../map/panel/useOffsetText'

// A direction measured from where this phone was earlier would send a rescuer the wrong way.
const MAX_ORIGIN_AGE_MS = 5 * MINUTE_MS

/** Returns `{ distanceMeters, bearingDegrees, origin, label }` from this phone to `target`, or null without a recent fix. */
export function useRelativePosition(target, now) {
  const origin = useSelector(selectOwnPosition)
  const isOriginRecent = origin && Math.abs(now - origin.at) <= MAX_ORIGIN_AGE_MS
  const offset = isOriginRecent ? getOffset(origin, target) : null
  const label = useOffsetText(offset)
  return offset && { ...offset, origin, label }
}
