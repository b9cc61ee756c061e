import { useEffect } from 'react'

import { useDispatch, useSelector } from 'react-redux'

import { selectIsChatVisible } from '../../../store/app'
import { getFreshPosition } from '../../../store/location'
import { selectChat, selectMessage } from '../../../store/messages'
import { HOUR_MS } from '../../../tools/durations'
import { usePermission, usePlatform } from '../../../ui'

const SEARCHED_MESSAGE_COUNT = 20
const MAX_LOCATION_AGE_MS = HOUR_MS

/** When the newest location from another member arrived, or null when there is none among the last messages. */
function selectLocationArrivalTime(state, groupId) {
  const messageIds = selectChat(state, groupId)?.messageIds.slice(-SEARCHED_MESSAGE_COUNT) ?? []
  const messages = messageIds.map((messageId) => selectMessage(state, messageId))
  return messages.findLast(({ kind, isOwn, position }) => kind === 'location' && !isOwn && position)?.receivedAt ?? null
}

/** Takes one fix when the visible chat has a recent location, so that its bubble can show a distance. It never prompts. */
export function useFixForDistances(groupId) {
  const dispatch = useDispatch()
  const { clock } = usePlatform()
  const isGranted = usePermission('location').status === 'granted'
  const arrivalTime = useSelector((state) =>
    selectIsChatVisible(state, groupId) ? selectLocationArrivalTime(state, groupId) : null
  )

  useEffect(() => {
    const isRecent = arrivalTime !== null && clock.now() - arrivalTime < MAX_LOCATION_AGE_MS
    if (isGranted && isRecent) dispatch(getFreshPosition())
  }, [arrivalTime, clock, dispatch, isGranted])
}
