import { View } from 'react-native'

import { Card, IconTile, Text, useIsCompact, useStyles } from '../../../ui'

export function QuestionCard({ icon, title, reason, children }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const reasonText = <Text color="onSurfaceVariant">{reason}</Text>

  return (
    <Card style={styles.card}>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
        <IconTile icon={icon} size={isCompact ? 40 : 48} />
        <View style={styles.texts}>
          <Text role="heading" variant="titleMedium">
            {title}
          </Text>
          {!isCompact && reasonText}
        </View>
      </View>
      {isCompact && reasonText}
      {children}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing(1.75) },
  heading: { flexDirection: 'row', gap: 16 },
  compactHeading: { alignItems: 'center', gap: 12 },
  texts: { flex: 1 }
})
