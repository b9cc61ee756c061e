import { StyleSheet, View } from 'react-native'

import Svg, { Path } from 'react-native-svg'

import { useAppTheme } from '../../../ui'

const FAR_RIDGE = 'M0 78 34 50 58 66 104 18 122 8 150 52 166 42 204 84 246 56 268 70 312 26 336 52 352 44 390 76V140H0Z'
const NEAR_HILLS = 'M0 104C70 88 120 112 190 106S320 82 390 94V140H0Z'

/** A faint skyline behind a list that is too short to fill the screen. */
export function RidgeBackdrop() {
  const { colors } = useAppTheme()

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 390 140" preserveAspectRatio="xMidYMax slice">
        <Path d={FAR_RIDGE} fill={colors.artwork.sky} />
        <Path d={NEAR_HILLS} fill={colors.artwork.signalRing} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 390 / 140 }
})
