import { useImperativeHandle } from 'react'
import { View } from 'react-native'

import { FlashList } from '@shopify/flash-list'
import { useSelector, useStore } from 'react-redux'

import { selectIsChatVisible } from '../../../store/app'
import { selectMessage } from '../../../store/messages'
import { useStyles } from '../../../ui'
import { useListScrolling } from '../hooks/useListScrolling'
import { useOlderMessages } from '../hooks/useOlderMessages'
import { JumpToLatestButton } from './JumpToLatestButton'
import { ListStart } from './ListStart'
import { MessageRow } from './MessageRow'

const getKey = (messageId) => messageId

/** `ref` gets `scrollToLatest()`. */
export function MessageList({ ref, groupId, chat, onShowDetails, onRetry }) {
  const { messageIds, hasOlder, firstUnreadId } = chat
  const store = useStore()
  const styles = useStyles(createStyles)
  const isVisible = useSelector((state) => selectIsChatVisible(state, groupId))
  const olderMessages = useOlderMessages(groupId)
  const { isAway, lastSeenId, handleLayout, scrollToLatest, listProps } = useListScrolling(chat, isVisible)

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
    <View onLayout={handleLayout} style={[styles.container, isAway && styles.clipped]}>
      <FlashList
        {...listProps}
        testID="message-list"
        data={messageIds}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={
          <ListStart hasOlder={hasOlder} hasFailed={olderMessages.hasFailed} onRetry={olderMessages.load} />
        }
        onStartReached={olderMessages.load}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isAway && <JumpToLatestButton groupId={groupId} lastSeenId={lastSeenId} onPress={scrollToLatest} />}
    </View>
  )
}

// The lower border becomes visible when the list's edge cuts through messages.
const createStyles = ({ colors }) => ({
  container: { flex: 1, borderBottomWidth: 1, borderColor: 'transparent' },
  clipped: { borderColor: colors.outlineVariant }
})
