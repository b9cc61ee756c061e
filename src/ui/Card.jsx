import { View } from 'react-native'

import { useStyles } from '../styles'
import { Touchable } from './Touchable'

export function Card({ tone = 'surface', padded = true, onPress, label, style, ...viewProps }) {
  const styles = useStyles(createStyles)
  const cardStyle = [styles.card, styles[tone], padded && styles.padded, style]

  if (onPress) return <Touchable onPress={onPress} label={label} style={cardStyle} {...viewProps} />
  return <View aria-label={label} style={cardStyle} {...viewProps} />
}

const createStyles = ({ colors, radii, spacing }) => ({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing(2) },
  surface: { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  muted: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary, borderWidth: 2 },
  sos: { backgroundColor: colors.sosContainer, borderColor: colors.sosContainer },
  radio: { backgroundColor: colors.radioContainer, borderColor: colors.radioContainer }
})
