import { StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { describeMessage } from '../../i18n'
import { Icon, Text } from '..'

export function LocationTitle({ message, detail }) {
  const { t } = useTranslation()

  return (
    <View style={styles.row}>
      <Icon name={message.isLocationUnavailable ? 'map-marker-off-outline' : 'map-marker'} color="primary" />
      <View style={styles.texts}>
        <Text variant="titleMedium">{describeMessage(t, message)}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {detail}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingBottom: 2 },
  texts: { flexShrink: 1 }
})
