import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { isGroupMuted } from '../../../store/groups'
import { MINUTE_MS } from '../../../tools/durations'
import {
  GroupAvatar,
  Icon,
  MAX_BAR_FONT_SCALE,
  Text,
  Touchable,
  useFormat,
  useIsCompact,
  useNow,
  useStyles
} from '../../../ui'
import { useChatPreview } from './useChatPreview'

const MAX_UNREAD_COUNT = 99

export function GroupListItem({ group, lastMessage, unreadCount, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatTimeOrDay } = useFormat()
  const isCompact = useIsCompact()
  const isMuted = isGroupMuted(group, useNow(MINUTE_MS))
  const preview = useChatPreview(group.id, lastMessage)
  const isUnread = unreadCount > 0
  const time = formatTimeOrDay(lastMessage?.receivedAt ?? group.joinedAt)
  const previewColor = preview.color ?? (isUnread ? 'onSurface' : 'onSurfaceVariant')

  const labelParts = [
    group.name,
    isUnread && t('common:chatList.unread', { count: unreadCount }),
    isMuted && t('common:chatList.muted'),
    [preview.prefix, preview.text].filter(Boolean).join(' '),
    time
  ]

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <GroupAvatar groupId={group.id} name={group.name} size={isCompact ? 48 : 56} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="titleMedium" face={isUnread ? 'bold' : 'medium'} numberOfLines={1} style={styles.fill}>
            {group.name}
          </Text>
          <Text
            variant="bodySmall"
            face={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'primary' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.preview}>
            {preview.stateIcon && <Icon name={preview.stateIcon} size={18} color={previewColor} />}
            {preview.prefix && (
              <Text
                face="medium"
                color={previewColor}
                numberOfLines={1}
                style={preview.stateIcon ? styles.stateLabel : styles.senderName}
              >
                {preview.prefix}
              </Text>
            )}
            {preview.icon && <Icon name={preview.icon} size={18} color={preview.color ?? 'primary'} />}
            <Text color={previewColor} numberOfLines={1} style={styles.fill}>
              {preview.text}
            </Text>
          </View>
          {isMuted && <Icon name="bell-off-outline" size={18} color="onSurfaceVariant" />}
          {isUnread && (
            <View style={styles.badge}>
              <Text variant="labelMedium" face="bold" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {unreadCount > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : unreadCount}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 84,
    paddingHorizontal: 16,
    paddingVertical: 12
  },
  compactRow: { gap: 12, paddingHorizontal: 12 },
  texts: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 24 },
  fill: { flex: 1 },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  stateLabel: { maxWidth: '85%' },
  senderName: { maxWidth: '55%' },
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary
  }
})
