import { Text as PaperText } from 'react-native-paper'

import { resolveColor, useAppTheme } from '../styles'

export function Text({ variant = 'bodyMedium', color = 'onSurface', face, align, style, ...textProps }) {
  const { colors, fonts } = useAppTheme()
  const ownStyle = [{ color: resolveColor(colors, color) }, face && fonts[face], align && { textAlign: align }]

  return <PaperText variant={variant} style={[ownStyle, style]} {...textProps} />
}
