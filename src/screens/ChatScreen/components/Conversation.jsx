import { ScrollView, StyleSheet } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Button, EmptyState } from '../../../ui'
import { useOpenChat } from '../hooks/useOpenChat'
import { EmptyChat } from './EmptyChat'
import { LoadingChat } from './LoadingChat'
import { MessageList } from './MessageList'

/** The messages of a group, or the state that stands in for them. */
export function Conversation({ groupId, listRef, onShowDetails, onRetry }) {
  const { t } = useTranslation()
  const { chat, hasFailed, reload } = useOpenChat(groupId)

  if (chat?.messageIds.length > 0) {
    return <MessageList ref={listRef} groupId={groupId} chat={chat} onShowDetails={onShowDetails} onRetry={onRetry} />
  }
  if (!chat && !hasFailed) return <LoadingChat />

  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {chat ? (
        <EmptyChat groupId={groupId} />
      ) : (
        <EmptyState
          icon="message-alert-outline"
          title={t('chat:loadFailed.title')}
          message={t('chat:loadFailed.message')}
        >
          <Button icon="refresh" label={t('common:actions.retry')} onPress={reload} />
        </EmptyState>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
