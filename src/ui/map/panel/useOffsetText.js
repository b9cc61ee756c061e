import { useTranslation } from 'react-i18next'

import { getCompassPoint } from '../../../tools/geometry'
import { useFormat } from '../../hooks/useFormat'

/** "640 m north-east", or null without an offset. */
export function useOffsetText(offset) {
  const { t } = useTranslation()
  const { formatCompassPoint, formatDistance } = useFormat()
  if (!offset) return null

  return t('maps:position.offset', {
    distance: formatDistance(offset.distanceMeters),
    direction: formatCompassPoint(getCompassPoint(offset.bearingDegrees))
  })
}
