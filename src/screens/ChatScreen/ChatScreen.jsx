import { useCallback, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useDispatch } from 'react-redux'

import { retryMessage } from '../../store/outbox'
import { ContourBackground, Screen, useGroup } from '../../ui'
import { RadioNotice } from '../../ui/tracker'
import { ChatHeader } from './components/ChatHeader'
import { Composer } from './components/Composer'
import { Conversation } from './components/Conversation'
import { MessageDetailsSheet } from './components/MessageDetailsSheet'
import { useArrivalAnnouncements } from './hooks/useArrivalAnnouncements'
import { useFixForDistances } from './hooks/useFixForDistances'
import { useSaveFailureNotice } from './hooks/useSaveFailureNotice'

export function ChatScreen({ route }) {
  const group = useGroup(route.params.groupId)
  // A notification can point this screen at another group; the key discards the first group's draft and scroll state.
  return group ? <GroupChat key={group.id} group={group} /> : null
}

function GroupChat({ group }) {
  const dispatch = useDispatch()
  const showSaveFailure = useSaveFailureNotice()
  const listRef = useRef(null)
  const [detailsMessageId, setDetailsMessageId] = useState(null)

  useArrivalAnnouncements(group.id)
  useFixForDistances(group.id)

  const handleRetry = useCallback(
    (messageId) => dispatch(retryMessage(messageId)).catch(showSaveFailure),
    [dispatch, showSaveFailure]
  )

  return (
    <Screen header={<ChatHeader group={group} />} scrollable={false} hasBottomInset={false}>
      <ContourBackground />
      <RadioNotice groupId={group.id} style={styles.radioNotice} />
      <View style={styles.conversation}>
        <Conversation groupId={group.id} listRef={listRef} onShowDetails={setDetailsMessageId} onRetry={handleRetry} />
      </View>
      <Composer groupId={group.id} onSent={() => listRef.current?.scrollToLatest()} />
      <MessageDetailsSheet
        messageId={detailsMessageId}
        onRetry={handleRetry}
        onDismiss={() => setDetailsMessageId(null)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  radioNotice: { marginHorizontal: 12, marginTop: 8 },
  conversation: { flex: 1 }
})
