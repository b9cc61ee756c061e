import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { describeMessage } from '../../../i18n'
import { selectChatSummary } from '../../../store/messages'
import { Card, ListRow, Strong, Text } from '../../../ui'
import { useMemberName } from '../../../ui/sos'

/** Leads to the chat, so that someone who watches the SOS screen does not miss a written answer. */
export function UnreadMessagesLink({ groupId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { lastMessage, unreadCount } = useSelector((state) => selectChatSummary(state, groupId))
  const senderName = useMemberName(groupId, lastMessage.senderId)

  return (
    <Card padded={false}>
      <ListRow
        icon="forum-outline"
        title={t('sos:active.unreadCount', { count: unreadCount })}
        description={
          <Text color="onSurfaceVariant" numberOfLines={3}>
            <Strong>{senderName}:</Strong> {describeMessage(t, lastMessage)}
          </Text>
        }
        onPress={() => navigation.navigate('Chat', { groupId }, { pop: true })}
      />
    </Card>
  )
}
