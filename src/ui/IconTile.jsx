import { View } from 'react-native'

import { useAppTheme } from '../styles'
import { Icon } from './Icon'
import { TONES } from './tones'

export function IconTile({ icon, tone = 'primary', size = 48, style }) {
  const { colors } = useAppTheme()
  const { background, content } = TONES[tone]
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[background]
  }

  return (
    <View style={[tileStyle, style]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  )
}
