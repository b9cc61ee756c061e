import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { withOpacity } from '../colors'

const DIAMETER = 22

export function OwnDot({ isOld, hasHalo = true }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.dot, isOld && styles.oldDot, hasHalo && styles.halo]} />
}

const createStyles = ({ colors }) => ({
  dot: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary
  },
  halo: { boxShadow: `0 0 0 8px ${withOpacity(colors.primary, 0.18)}` },
  oldDot: { borderColor: colors.primary, backgroundColor: colors.surface }
})
