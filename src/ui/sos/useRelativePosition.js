import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectOwnPosition } from '../../store/location'
import { MINUTE_MS } from '../../tools/durations'
import { getBearingDegrees, getCompassPoint, getDistanceMeters } from '../../tools/geometry'
import { useFormat } from '../hooks/useFormat'

// A direction measured from where this phone was earlier would send a rescuer the wrong way.
const MAX_ORIGIN_AGE_MS = 5 * MINUTE_MS

/** Returns `{ origin, bearingDegrees, label }` from this phone to `target`, or null without a recent fix. */
export function useRelativePosition(target, now) {
  const { t } = useTranslation()
  const { formatCompassPoint, formatDistance } = useFormat()
  const origin = useSelector(selectOwnPosition)
  if (!target || !origin || Math.abs(now - origin.at) > MAX_ORIGIN_AGE_MS) return null

  const bearingDegrees = getBearingDegrees(origin, target)
  const label = t('sos:incoming.distance', {
    distance: formatDistance(getDistanceMeters(origin, target)),
    direction: formatCompassPoint(getCompassPoint(bearingDegrees))
  })
  return { origin, bearingDegrees, label }
}
