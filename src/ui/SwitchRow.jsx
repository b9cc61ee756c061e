import { View } from 'react-native'

import { useStyles } from '../styles'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** The whole row is the switch, so it is one large touch target and one stop for a screen reader. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const styles = useStyles(createStyles)

  const indicator = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={value ? styles.activeThumb : styles.thumb}>
        {value && <Icon name="check" size={16} color="primary" />}
      </View>
    </View>
  )

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  )
}

const createStyles = ({ colors, radii }) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 16, height: 16, marginLeft: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeThumb: {
    width: 24,
    height: 24,
    marginLeft: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary
  }
})
