import { Text } from 'react-native'

import { useAppTheme } from '../styles'

/** A bold run inside a Text, which inherits its size and colour. */
export function Strong({ style, children }) {
  const { fonts } = useAppTheme()
  return <Text style={[fonts.bold, style]}>{children}</Text>
}
