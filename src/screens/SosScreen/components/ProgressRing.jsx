import { StyleSheet, View } from 'react-native'

import Animated, { useAnimatedProps } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import { useAppTheme } from '../../../ui'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)
const STROKE_WIDTH = 7
const TRACK_OPACITY = 0.25

/** A ring around `children` that fills clockwise from the top. `progress` is a shared value from 0 to 1. */
export function ProgressRing({ size, progress, color, children }) {
  const { colors } = useAppTheme()
  const center = size / 2
  const radius = center - STROKE_WIDTH / 2
  const circumference = 2 * Math.PI * radius
  const circle = { cx: center, cy: center, r: radius, fill: 'none', stroke: colors[color], strokeWidth: STROKE_WIDTH }
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - progress.get()) }))

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} strokeOpacity={TRACK_OPACITY} />
        <AnimatedCircle {...circle} strokeDasharray={circumference} animatedProps={arcProps} />
      </Svg>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] }
})
