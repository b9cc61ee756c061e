import { useEffect, useState } from 'react'

import { useDispatch } from 'react-redux'

import { useNow } from '../..'
import { recordEvent } from '../../../store/statistics'
import { SECOND_MS } from '../../../tools/durations'
import { useOwnLocation } from '../../sos'

const AGE_REFRESH_INTERVAL_MS = 15 * SECOND_MS

/** The state that both map screens have: the user's position, the time, the selection and the panel's size. */
export function useMapScreen(initialSelectedId = null) {
  const dispatch = useDispatch()
  const { position: ownPosition, permission } = useOwnLocation({ isWatching: true })
  const now = useNow(AGE_REFRESH_INTERVAL_MS)
  const [selectedId, setSelectedId] = useState(initialSelectedId)
  const [isExpanded, setIsExpanded] = useState(false)

  useEffect(() => {
    dispatch(recordEvent('map_opened'))
  }, [dispatch])

  // Until the permission is known the user's position is missing, and the map and the list would jump when it came.
  const isReady = permission.status !== null

  return { isReady, permission, ownPosition, now, selectedId, setSelectedId, isExpanded, setIsExpanded }
}
