import { StyleSheet, View } from 'react-native'

import Svg, { Path } from 'react-native-svg'

import { getAvatarColor, useAppTheme } from '../styles'
import { getInitials } from '../tools/text'
import { AvatarInitials } from './AvatarInitials'
import { Icon } from './Icon'

// "Ciclovia del Sole" becomes CS.
const LOWER_CASE_INNER_WORD = / [a-zà-ÿ]\S*(?= )/g
const RIDGE_PATH = 'M0 50 13 41 22 47 37 38 56 48V56H0Z'

/** Without a `groupId`, as for a group that is not created yet, it takes the primary colour. */
export function GroupAvatar({ groupId, name, size = 56, style }) {
  const { colors } = useAppTheme()
  const initials = getInitials(name.replace(LOWER_CASE_INNER_WORD, ''))
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: groupId ? getAvatarColor(colors, groupId) : colors.primary
  }

  return (
    <View aria-hidden style={[tileStyle, style]}>
      <Svg width={size} height={size} viewBox="0 0 56 56" style={StyleSheet.absoluteFill}>
        <Path d={RIDGE_PATH} fill={colors.onMember} opacity={0.2} />
      </Svg>
      {initials ? (
        <AvatarInitials initials={initials} fontSize={size * 0.36} color="onMember" />
      ) : (
        <Icon name="account-group" size={size / 2} color="onMember" />
      )}
    </View>
  )
}
