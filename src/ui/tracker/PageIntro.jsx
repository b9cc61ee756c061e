import { View } from 'react-native'

import { Text, useIsCompact, useStyles } from '..'

export function PageIntro({ overline, title, message, variant = 'headlineSmall' }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <View style={styles.intro}>
      {overline && !isCompact && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {overline}
        </Text>
      )}
      <Text role="heading" variant={isCompact ? 'titleLarge' : variant} face="slabBold">
        {title}
      </Text>
      {message && <Text color="onSurfaceVariant">{message}</Text>}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  intro: { gap: spacing(0.5) }
})
