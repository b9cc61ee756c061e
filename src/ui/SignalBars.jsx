import { View } from 'react-native'

import { useStyles } from '../styles'

const BAR_HEIGHTS = [7, 11, 15, 19]

/** `level` is the number of filled bars, 0 to 4. Omit `label` when adjacent text says the same. */
export function SignalBars({ level, label, style }) {
  const styles = useStyles(createStyles)

  return (
    <View accessible role="img" aria-label={label} aria-hidden={!label} style={[styles.bars, style]}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={height} style={[styles.bar, { height }, index < level && styles.filledBar]} />
      ))}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 2, borderWidth: 1, borderColor: colors.outline },
  filledBar: { borderColor: colors.onSurface, backgroundColor: colors.onSurface }
})
