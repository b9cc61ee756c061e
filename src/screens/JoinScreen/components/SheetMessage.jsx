import { View } from 'react-native'

import { Text, useIsCompact, useStyles } from '../../../ui'

/** The centred picture, title, message and buttons of the join sheets. */
export function SheetMessage({ picture, title, message, children }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <View style={styles.content}>
      {!isCompact && <View style={styles.picture}>{picture}</View>}
      <Text role="heading" variant={isCompact ? 'titleLarge' : 'headlineSmall'} face="slabBold" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  content: { gap: spacing(0.75) },
  picture: { alignItems: 'center', marginBottom: spacing(0.75) },
  actions: { gap: 4, marginTop: spacing(1.5) }
})
