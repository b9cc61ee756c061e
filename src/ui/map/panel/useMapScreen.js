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

  return { permission, ownPosition, now, selectedId, setSelectedId, isExpanded, setIsExpanded }
}
