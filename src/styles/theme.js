import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import darkColors from './darkColors.json'
import { FONTS } from './fonts'
import lightColors from './lightColors.json'

const SPACING_UNIT = 8
// Above this scale, wider margins would take the width that the larger text needs.
const MAX_SPACING_SCALE = 1.3

const RADII = { label: 8, input: 12, card: 16, bubble: 18, bubbleTail: 4, sheet: 28, pill: 999 }
const SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)' }

export function createTheme({ isDark, fontScale }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
  const spacingUnit = SPACING_UNIT * Math.min(fontScale, MAX_SPACING_SCALE)

  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...(isDark ? darkColors : lightColors) },
    fonts: FONTS,
    fontScale,
    radii: RADII,
    shadow: SHADOW,
    spacing: (unitCount) => Math.round(unitCount * spacingUnit)
  }
}
