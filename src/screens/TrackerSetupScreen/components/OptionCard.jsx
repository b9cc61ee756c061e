import { View } from 'react-native'

import { Card, Icon, Text, useIsCompact, useStyles } from '../../../ui'

export function OptionCard({ picture, title, description, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const indicator = (
    <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'outline'} />
  )

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      label={`${title}. ${description}`}
      tone={isSelected ? 'selected' : 'surface'}
      padded={false}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {!isCompact && picture}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          {indicator}
        </View>
        <Text variant={isCompact ? 'bodySmall' : 'bodyMedium'} color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
          {description}
        </Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 13 },
  // One less, to make up for the wider border.
  selectedCard: { padding: 12 },
  texts: { flex: 1, gap: spacing(0.5) },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 4 },
  title: { flex: 1 }
})
