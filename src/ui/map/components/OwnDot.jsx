import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { withOpacity } from '../colors'
import { SYMBOL_SIZES } from '../layout/symbols'

export function OwnDot({ isOld }) {
  const styles = useStyles(createStyles)
  return <View style={[styles.dot, isOld && styles.oldDot]} />
}

const createStyles = ({ colors }) => ({
  dot: {
    ...SYMBOL_SIZES.own,
    borderRadius: SYMBOL_SIZES.own.width / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 9px ${withOpacity(colors.primary, 0.18)}`
  },
  oldDot: { borderColor: colors.primary, backgroundColor: colors.surface }
})
