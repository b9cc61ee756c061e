import { useEffect } from 'react'

import { useDispatch, useSelector } from 'react-redux'

import { selectIsChatVisible } from '../../../store/app'
import { getFreshPosition } from '../../../store/location'
import { selectChat, selectMessage } from '../../../store/messages'
import { HOUR_MS, MINUTE_MS } from '../../../tools/durations'
import { createTimer } from '../../../tools/timer'
import { usePermission, usePlatform } from '../../../ui'

const SEARCHED_MESSAGE_COUNT = 20
const MAX_LOCATION_AGE_MS = HOUR_MS
// A bubble shows no distance from a fix that is more than 5 minutes old.
const FIX_INTERVAL_MS = 2.5 * MINUTE_MS

/** When the newest location from another member arrived, or null when there is none among the last messages. */
function selectLocationArrivalTime(state, groupId) {
  const messageIds = selectChat(state, groupId)?.messageIds.slice(-SEARCHED_MESSAGE_COUNT) ?? []
  const messages = messageIds.map((messageId) => selectMessage(state, messageId))
  return messages.findLast(({ kind, isOwn, position }) => kind === 'location' && !isOwn && position)?.receivedAt ?? null
}

/** Takes occasional fixes while the visible chat has a recent location, whose bubble shows a distance. It never prompts. */
export function useFixForDistances(groupId) {
  const dispatch = useDispatch()
  const { clock } = usePlatform()
  const isGranted = usePermission('location').status === 'granted'
  const arrivalTime = useSelector((state) =>
    selectIsChatVisible(state, groupId) ? selectLocationArrivalTime(state, groupId) : null
  )

  useEffect(() => {
    if (!isGranted || arrivalTime === null) return undefined
    const timer = createTimer(clock, takeFix)

    function takeFix() {
      if (clock.now() - arrivalTime > MAX_LOCATION_AGE_MS) return
      dispatch(getFreshPosition())
      timer.start(FIX_INTERVAL_MS)
    }

    takeFix()
    return timer.stop
  }, [arrivalTime, clock, dispatch, isGranted])
}
