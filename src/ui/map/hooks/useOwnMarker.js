import { useTranslation } from 'react-i18next'

import { isPositionFresh } from '../../../store/location'
import { MINUTE_MS } from '../../../tools/durations'
import { useFormat, useNow } from '../..'

/** The user's own marker, or null. Its label gives the age of a fix that is no longer current. */
export function useOwnMarker(position) {
  const { t } = useTranslation()
  const { formatAge } = useFormat()
  const now = useNow(MINUTE_MS)
  if (!position) return null

  const isOld = !isPositionFresh(position, now)
  const detail = isOld ? formatAge(position.at, now) : undefined
  return { id: 'own', kind: 'own', name: t('maps:map.you'), position, isOld, detail }
}
