import { useLayoutEffect, useRef } from 'react'

import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

const FADE = { duration: 200 }
const INITIAL_OPACITY = 0.3

/** An animated style that fades in when `value` changes, unless `itemKey` changes too, as it does in a recycled row. */
export function useFadeOnChange(value, itemKey) {
  const opacity = useSharedValue(1)
  const previous = useRef({ value, itemKey })

  useLayoutEffect(() => {
    if (itemKey === previous.current.itemKey && value !== previous.current.value) {
      opacity.set(INITIAL_OPACITY)
      opacity.set(withTiming(1, FADE))
    }
    previous.current = { value, itemKey }
  }, [itemKey, opacity, value])

  return useAnimatedStyle(() => ({ opacity: opacity.get() }))
}
