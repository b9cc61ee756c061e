import { Text as PaperText } from 'react-native-paper'

import { resolveColor, useAppTheme } from '../styles'

// Headlines grow less than body text, so that a long word still fits on one line at the largest system sizes.
const MAX_HEADLINE_FONT_SCALE = 1.5
const HEADLINE_VARIANT = /^(display|headline)/

export function Text({ variant = 'bodyMedium', color = 'onSurface', face, align, style, ...textProps }) {
  const { colors, fonts } = useAppTheme()
  const ownStyle = [{ color: resolveColor(colors, color) }, face && fonts[face], align && { textAlign: align }]

  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={HEADLINE_VARIANT.test(variant) ? MAX_HEADLINE_FONT_SCALE : undefined}
      style={[ownStyle, style]}
      {...textProps}
    />
  )
}
