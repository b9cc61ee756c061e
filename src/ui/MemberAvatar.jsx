import { View } from 'react-native'

import { getAvatarColor, useAppTheme } from '../styles'
import { getInitials } from '../tools/text'
import { AvatarInitials } from './AvatarInitials'
import { Icon } from './Icon'

export function MemberAvatar({ memberId, name, size = 40, isHollow = false, style }) {
  const { colors } = useAppTheme()
  const memberColor = getAvatarColor(colors, memberId)
  const contentColor = isHollow ? memberColor : colors.onMember
  const initial = getInitials(name ?? '', 1)
  const discStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center'
  }
  const fillStyle = isHollow
    ? { backgroundColor: colors.surface, borderWidth: 2, borderStyle: 'dashed', borderColor: memberColor }
    : { backgroundColor: memberColor }

  return (
    <View aria-hidden style={[discStyle, fillStyle, style]}>
      {initial ? (
        <AvatarInitials initials={initial} fontSize={size * 0.44} color={contentColor} />
      ) : (
        <Icon name="account" size={size * 0.6} color={contentColor} />
      )}
    </View>
  )
}
