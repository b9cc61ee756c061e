import { StyleSheet, View } from 'react-native'

import { ListRow, Tag, Text } from '../../../ui'

export function WorkRow({ work, onPress }) {
  const [firstNoticeLine] = work.notice.split('\n')
  const description = (
    <View style={styles.description}>
      <Tag tone="primary" label={work.license} />
      <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} style={styles.notice}>
        {firstNoticeLine}
      </Text>
    </View>
  )

  return (
    <ListRow title={work.name} description={description} label={`${work.name}, ${work.license}`} onPress={onPress} />
  )
}

const styles = StyleSheet.create({
  description: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 2 },
  notice: { flex: 1 }
})
