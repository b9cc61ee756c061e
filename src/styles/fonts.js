// Each face is a static TTF in assets/fonts whose file name equals its PostScript name, so one
// fontFamily value selects it on both platforms. A bold fontWeight would make Android look for a
// "_bold" file and fall back to the system font.
const createFace = (fontFamily) => ({ fontFamily, fontWeight: 'normal' })

const regular = createFace('Roboto-Regular')
const medium = createFace('Roboto-Medium')
const bold = createFace('Roboto-Bold')
const slabMedium = createFace('RobotoSlab-Medium')
const slabBold = createFace('RobotoSlab-Bold')

const createVariant = (face, fontSize, lineHeight) => ({ ...face, fontSize, lineHeight, letterSpacing: 0 })

export const FONTS = {
  regular,
  medium,
  bold,
  slabMedium,
  slabBold,

  default: regular,
  displayLarge: createVariant(slabBold, 40, 48),
  displayMedium: createVariant(slabBold, 36, 44),
  displaySmall: { ...createVariant(bold, 36, 44), fontVariant: ['tabular-nums'] },
  headlineLarge: createVariant(slabBold, 32, 40),
  headlineMedium: createVariant(slabBold, 28, 36),
  headlineSmall: createVariant(slabBold, 24, 32),
  titleLarge: createVariant(slabMedium, 20, 26),
  titleMedium: createVariant(medium, 17, 24),
  titleSmall: createVariant(slabBold, 16, 22),
  bodyLarge: createVariant(regular, 17, 23),
  bodyMedium: createVariant(regular, 16, 22),
  bodySmall: createVariant(regular, 14, 20),
  labelLarge: createVariant(medium, 17, 24),
  labelMedium: createVariant(medium, 14, 20),
  labelSmall: createVariant(medium, 13, 18)
}
