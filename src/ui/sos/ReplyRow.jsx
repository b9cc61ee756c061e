import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Icon, MemberAvatar, Strong, Text, useAnnouncement, useFormat, useStyles } from '..'
import { describeMessage } from '../../i18n'
import { QUICK_MESSAGE_ICONS } from '../../protocol/quickMessages'
import { getReplyStatus } from './getReplyStatus'
import { useMemberName } from './useMemberName'

export function ReplyRow({ alert, reply }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatTimeOrDay } = useFormat()
  const senderName = useMemberName(alert.groupId, reply.senderId)
  const authorName = useMemberName(alert.groupId, alert.memberId)
  const status = getReplyStatus(t, { alert, reply, authorName })
  useAnnouncement(!reply.isOwn && `${senderName}: ${describeMessage(t, reply)}`)

  return (
    <View accessible style={styles.row}>
      <MemberAvatar memberId={reply.senderId} name={senderName} />
      <View style={styles.texts}>
        <Text variant="titleMedium">{describeMessage(t, reply)}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          <Strong>{reply.isOwn ? t('common:you') : senderName}</Strong> · {formatTimeOrDay(reply.createdAt)}
        </Text>
        {reply.isOwn && (
          <Text variant="labelMedium" color={status.hasReachedAuthor ? 'primary' : 'onSurfaceVariant'}>
            {status.label}
          </Text>
        )}
      </View>
      <Icon name={QUICK_MESSAGE_ICONS[reply.quickKey]} color="primary" />
    </View>
  )
}

const createStyles = () => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 }
})
