import { View } from 'react-native'

import { useStyles } from '../styles'

const MAX_WIDE_GAP_COUNT = 10

export function SegmentedProgress({ count, total, label, style }) {
  const styles = useStyles(createStyles)
  const gap = total > MAX_WIDE_GAP_COUNT ? 2 : 6

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={count}
      style={[styles.track, { gap }, style]}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < count && styles.filledSegment]} />
      ))}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  track: { flexDirection: 'row' },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.outlineVariant },
  filledSegment: { backgroundColor: colors.primary }
})
