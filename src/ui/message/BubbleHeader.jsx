import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { getAvatarColor, Tag, Text, useAppTheme } from '..'
import { TimeAndRoutes } from './TimeAndRoutes'

export function BubbleHeader({ sender, time, routes, isAlert, style }) {
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const nameColor = isAlert ? 'onSosContainer' : getAvatarColor(colors, sender.memberId)

  return (
    <View style={[styles.header, style]}>
      <View style={styles.sender}>
        <Text variant="labelMedium" color={nameColor} numberOfLines={1} style={styles.name}>
          {sender.name}
        </Text>
        {sender.isCompanion && <Tag tone="radio" label={t('chat:companionTag')} />}
      </View>
      <TimeAndRoutes time={time} routes={routes} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 2
  },
  sender: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1 }
})
