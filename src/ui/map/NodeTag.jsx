import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Text } from '..'

import { SYMBOL_SIZES } from './layout/symbols'

/** A radio node's short name. It is hollow and dashed when `isOld`. */
export function NodeTag({ name, isOld, style }) {
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.tag, isOld && styles.oldTag, style]}>
      <Text
        variant="labelMedium"
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={1}
        face="bold"
        color={isOld ? 'radio' : 'onRadioMarker'}
      >
        {name}
      </Text>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  tag: {
    ...SYMBOL_SIZES.node,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.radioMarker,
    backgroundColor: colors.radioMarker
  },
  oldTag: { borderStyle: 'dashed', borderColor: colors.radio, backgroundColor: colors.surface }
})
