import { useLayoutEffect } from 'react'

import { ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'

import { usePlatform } from '../../../ui'

// With reduced motion the fade remains and the rise is removed.
const TIMING = { duration: 150, reduceMotion: ReduceMotion.Never }
const RISE_DISTANCE = 8
const MAX_ANIMATED_AGE_MS = 500

/** The fade and rise of a message that has just arrived. Rows are recycled, so a mount does not identify one. */
export function useArrivalAnimation(messageId, receivedAt) {
  const { clock } = usePlatform()
  const riseDistance = useReducedMotion() ? 0 : RISE_DISTANCE
  const progress = useSharedValue(1)

  useLayoutEffect(() => {
    if (Math.abs(clock.now() - receivedAt) < MAX_ANIMATED_AGE_MS) {
      progress.set(0)
      progress.set(withTiming(1, TIMING))
    }
  }, [clock, messageId, progress, receivedAt])

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }]
  }))
}
