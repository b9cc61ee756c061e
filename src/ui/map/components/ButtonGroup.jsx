import { View } from 'react-native'

import { IconButton } from '../..'
import { useStyles } from '../../../styles'

/** A column of icon buttons on one raised surface that fills `box`. */
export function ButtonGroup({ box, buttons }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.group, box]}>
      {buttons.map((button) => (
        <IconButton key={button.icon} color="primary" style={styles.button} {...button} />
      ))}
    </View>
  )
}

const createStyles = ({ colors, radii, shadow }) => ({
  group: { ...shadow, position: 'absolute', borderRadius: radii.card, backgroundColor: colors.surface },
  button: { borderRadius: radii.card }
})
