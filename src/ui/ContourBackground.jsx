import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import Svg, { Path } from 'react-native-svg'

import { useAppTheme } from '../styles'
import contourPaths from './artwork/contourPaths.json'

const CONTOUR_PATH = contourPaths.join('')

export const ContourBackground = memo(function ContourBackground() {
  const { colors } = useAppTheme()

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMin slice">
        <Path
          d={CONTOUR_PATH}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.07}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )
})
