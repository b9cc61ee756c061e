import { View } from 'react-native'

import { useStyles } from '../styles'
import { Text } from './Text'

export function SectionHeading({ accessory, style, children }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="titleSmall" color="primary" style={styles.title}>
        {children}
      </Text>
      {accessory}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing(1)
  },
  title: { flexShrink: 1 }
})
