import darkColors from './darkColors.json'
import { FONTS } from './fonts'
import lightColors from './lightColors.json'

const SPACING_UNIT = 8
// Above this scale, wider margins would take the width that the larger text needs.
const MAX_SPACING_SCALE = 1.3

const RADII = { label: 8, input: 12, card: 16, bubble: 18, bubbleTail: 4, sheet: 28, pill: 999 }
const SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)' }

/** PaperProvider merges the result into its Material 3 theme. */
export function createTheme({ isDark, fontScale }) {
  const spacingUnit = SPACING_UNIT * Math.min(fontScale, MAX_SPACING_SCALE)

  return {
    dark: isDark,
    colors: isDark ? darkColors : lightColors,
    fonts: FONTS,
    fontScale,
    radii: RADII,
    shadow: SHADOW,
    spacing: (unitCount) => Math.round(unitCount * spacingUnit)
  }
}
