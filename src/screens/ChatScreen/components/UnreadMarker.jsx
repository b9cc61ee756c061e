import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Text, useStyles } from '../../../ui'

export function UnreadMarker() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.marker}>
      <View style={styles.rule} />
      <View style={styles.pill}>
        <Text role="heading" variant="labelMedium" color="onPrimary">
          {t('chat:list.unread')}
        </Text>
      </View>
      <View style={styles.rule} />
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  marker: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  rule: { flexGrow: 1, height: 1.5, backgroundColor: colors.primary },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary
  }
})
