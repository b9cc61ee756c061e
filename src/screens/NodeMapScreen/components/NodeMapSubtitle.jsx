import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectHasInternet } from '../../../store/connectivity'
import { selectTracker, selectTrackerStatus } from '../../../store/tracker'
import { Icon, MAX_BAR_FONT_SCALE, Text } from '../../../ui'

export function NodeMapSubtitle() {
  const { t } = useTranslation()
  const trackerName = useSelector((state) => selectTracker(state)?.name)
  const isConnected = useSelector((state) => selectTrackerStatus(state) === 'connected')
  const isOnline = useSelector(selectHasInternet)

  function getStatus() {
    if (!isConnected) return { icon: 'access-point-off', text: t('maps:nodes.status.disconnected') }
    if (!isOnline) return { icon: 'cloud-off-outline', text: t('maps:nodes.status.offline') }
    return { icon: 'access-point', text: trackerName }
  }

  const { icon, text } = getStatus()
  return (
    <View style={styles.subtitle}>
      <Icon name={icon} size={16} color="onAppBarVariant" />
      <Text
        variant="bodySmall"
        color="onAppBarVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 }
})
