import { View } from 'react-native'

import { useAppTheme } from '../styles'

export function Divider({ inset = 0, style }) {
  const { colors } = useAppTheme()
  return <View style={[{ height: 1, marginLeft: inset, backgroundColor: colors.outlineVariant }, style]} />
}
