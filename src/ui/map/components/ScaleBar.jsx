import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text, useFormat } from '../..'
import { getScale } from '../layout/grid'

export function ScaleBar({ camera, maxLength, style }) {
  const styles = useStyles(createStyles)
  const { formatDistance } = useFormat()
  const { meters, length } = getScale(camera, maxLength)

  return (
    <View style={style}>
      <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1}>
        {formatDistance(meters)}
      </Text>
      <View style={[styles.bar, { width: length }]} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  bar: { height: 5, marginTop: -1, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.onSurface }
})
