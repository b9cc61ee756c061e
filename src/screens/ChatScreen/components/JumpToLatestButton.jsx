import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectChat, selectMessage } from '../../../store/messages'
import { Icon, MAX_BAR_FONT_SCALE, Text, Touchable, useFormat, useStyles } from '../../../ui'

function selectNewCount(state, groupId, lastSeenId) {
  const messageIds = selectChat(state, groupId)?.messageIds ?? []
  const newIds = messageIds.slice(messageIds.lastIndexOf(lastSeenId) + 1)
  return newIds.filter((messageId) => !selectMessage(state, messageId).isOwn).length
}

export function JumpToLatestButton({ groupId, lastSeenId, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatNumber } = useFormat()
  const newCount = useSelector((state) => selectNewCount(state, groupId, lastSeenId))
  const hasNew = newCount > 0
  const label = [t('chat:list.jumpToLatest'), hasNew && t('chat:list.newCount', { count: newCount })]

  return (
    <View style={[styles.surface, hasNew && styles.highlightedSurface]}>
      <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.button}>
        {hasNew && (
          <Text face="bold" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.count}>
            {formatNumber(newCount)}
          </Text>
        )}
        <Icon name="chevron-double-down" color={hasNew ? 'onPrimary' : 'primary'} />
      </Touchable>
    </View>
  )
}

const createStyles = ({ colors, radii, shadow }) => ({
  surface: {
    ...shadow,
    position: 'absolute',
    right: 12,
    bottom: 8,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.pill,
    backgroundColor: colors.elevation.level3
  },
  highlightedSurface: { borderColor: colors.primary, backgroundColor: colors.primary },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 48,
    paddingHorizontal: 12,
    borderRadius: radii.pill
  },
  count: { paddingLeft: 4 }
})
