import { memo } from 'react'

import Animated from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectMessage } from '../../../store/messages'
import { useStyles } from '../../../ui'
import { getListedTime, isSameDay, MessageBubble } from '../../../ui/message'
import { useArrivalAnimation } from '../hooks/useArrivalAnimation'
import { DaySeparator } from './DaySeparator'
import { UnreadMarker } from './UnreadMarker'

function selectListedTime(state, messageId) {
  const message = selectMessage(state, messageId)
  return message ? getListedTime(message) : null
}

/** A row reads its own message from the store, so that a change to one message renders no other row. */
export const MessageRow = memo(function MessageRow({ messageId, previousId, isFirstUnread, onShowDetails, onRetry }) {
  const styles = useStyles(createStyles)
  const message = useSelector((state) => selectMessage(state, messageId))
  const previousTime = useSelector((state) => selectListedTime(state, previousId))
  const arrivalStyle = useArrivalAnimation(messageId, message?.receivedAt)

  // A cancelled message leaves the store before the list drops its row.
  if (!message) return null

  const listedTime = getListedTime(message)
  return (
    <Animated.View testID="message-row" style={[styles.row, arrivalStyle]}>
      {(previousTime === null || !isSameDay(previousTime, listedTime)) && <DaySeparator time={listedTime} />}
      {isFirstUnread && <UnreadMarker />}
      <MessageBubble message={message} onShowDetails={onShowDetails} onRetry={onRetry} />
    </Animated.View>
  )
})

const createStyles = ({ spacing }) => ({
  row: { gap: spacing(1), paddingHorizontal: 12, paddingBottom: spacing(1) }
})
