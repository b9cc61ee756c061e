import { StyleSheet, View } from 'react-native'

import { RouteBadge, Text } from '..'

export function TimeAndRoutes({ time, routes }) {
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.time}>
        {time}
      </Text>
      {routes.map((route) => (
        <RouteBadge key={route} route={route} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  time: { flexShrink: 1 }
})
