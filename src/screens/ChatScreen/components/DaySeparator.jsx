import { View } from 'react-native'

import { MINUTE_MS } from '../../../tools/durations'
import { Text, useFormat, useNow, useStyles } from '../../../ui'

export function DaySeparator({ time }) {
  const styles = useStyles(createStyles)
  const { formatDay } = useFormat()
  // "Today" becomes "Yesterday" in a chat that stays open overnight.
  useNow(MINUTE_MS)

  return (
    <View style={styles.pill}>
      <Text role="heading" variant="labelSmall" color="onSurfaceVariant">
        {formatDay(time)}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, radii }) => ({
  pill: {
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant
  }
})
