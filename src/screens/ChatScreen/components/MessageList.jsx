import { useImperativeHandle, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import { useReducedMotion } from 'react-native-reanimated'
import { useStore } from 'react-redux'

import { selectMessage } from '../../../store/messages'
import { useLatestTracking } from '../hooks/useLatestTracking'
import { useOlderMessages } from '../hooks/useOlderMessages'
import { JumpToLatestButton } from './JumpToLatestButton'
import { ListStart } from './ListStart'
import { MessageRow } from './MessageRow'

// Leaves part of the last read message visible above the unread marker.
const UNREAD_SCROLL_PARAMS = { viewOffset: -56 }

const getKey = (messageId) => messageId

/** Opens at the first unread message, or at the end. `ref` gets `scrollToLatest()`. */
export function MessageList({ ref, groupId, chat, onShowDetails, onRetry }) {
  const { messageIds, hasOlder, firstUnreadId } = chat
  const store = useStore()
  const isMotionReduced = useReducedMotion()
  const flashListRef = useRef(null)
  const [unreadIndex] = useState(() => (firstUnreadId ? messageIds.indexOf(firstUnreadId) : undefined))
  const olderMessages = useOlderMessages(groupId)
  const { isAway, lastSeenId, handleScroll, handleLayout, scrollToLatest } = useLatestTracking(
    flashListRef,
    messageIds,
    firstUnreadId
  )

  useImperativeHandle(ref, () => ({ scrollToLatest }))

  // Rows of one type have the same views, so recycling them is cheap.
  function getItemType(messageId) {
    const message = selectMessage(store.getState(), messageId)
    return `${message?.kind}:${message?.isOwn}`
  }

  const renderItem = ({ item: messageId, index }) => (
    <MessageRow
      messageId={messageId}
      previousId={messageIds[index - 1]}
      isFirstUnread={messageId === firstUnreadId}
      onShowDetails={onShowDetails}
      onRetry={onRetry}
    />
  )

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={flashListRef}
        testID="message-list"
        data={messageIds}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={
          <ListStart hasOlder={hasOlder} hasFailed={olderMessages.hasFailed} onRetry={olderMessages.load} />
        }
        initialScrollIndex={unreadIndex}
        initialScrollIndexParams={unreadIndex === undefined ? undefined : UNREAD_SCROLL_PARAMS}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.2,
          animateAutoScrollToBottom: !isMotionReduced
        }}
        onStartReached={olderMessages.load}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isAway && <JumpToLatestButton groupId={groupId} lastSeenId={lastSeenId} onPress={scrollToLatest} />}
    </View>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 } })
