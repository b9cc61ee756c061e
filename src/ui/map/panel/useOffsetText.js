import { useTranslation } from 'react-i18next'

import { useFormat } from '../..'
import { getCompassPoint } from '../../../tools/geometry'

/** "640 m north-east", or null without an offset. */
export function useOffsetText(offset) {
  const { t } = useTranslation()
  const { formatCompassPoint, formatDistance } = useFormat()
  if (!offset) return null

  return t('sos:incoming.distance', {
    distance: formatDistance(offset.distanceMeters),
    direction: formatCompassPoint(getCompassPoint(offset.bearingDegrees))
  })
}
