import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { Text, useAppTheme } from '..'
import { formatCoordinateLines, formatCoordinates } from './formatCoordinates'

// The widest line, '179.99999° W', measured in font sizes, and the margins of the screen and the card.
const LINE_WIDTH_EM = 6.4
const HORIZONTAL_MARGINS = 80

/** Coordinates to read aloud. They grow with the system font only as far as a line still fits. */
export function Coordinates({ position }) {
  const { t } = useTranslation()
  const { fonts } = useAppTheme()
  const { width } = useSafeAreaFrame()
  const maxFontScale = Math.max(1, (width - HORIZONTAL_MARGINS) / LINE_WIDTH_EM / fonts.displaySmall.fontSize)

  return (
    <View accessible aria-label={formatCoordinates(position, t)}>
      {formatCoordinateLines(position, t).map((line) => (
        <Text key={line} variant="displaySmall" maxFontSizeMultiplier={maxFontScale}>
          {line}
        </Text>
      ))}
    </View>
  )
}
