import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'
import { GestureDetector, useLongPressGesture, useSimultaneousGestures } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'

import { SECOND_MS } from '../../../tools/durations'
import { ConfirmDialog, Text, usePlatform, useStyles } from '../../../ui'
import { ProgressRing } from './ProgressRing'

const HOLD_DURATION_MS = 3 * SECOND_MS
const CAPTURE_DURATION_MS = 200
const RESET_DURATION_MS = 150
const TICK_TIMES_MS = [0, SECOND_MS, 2 * SECOND_MS]
const TICK_VIBRATION_MS = [20]
const SEND_VIBRATION_MS = [400]
const RING_SIZE = 188
const DISC_SIZE = 160
const HELD_DISC_SCALE = 0.95
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }]

// The ring tells the user how long to hold, so it fills over time with reduced motion too.
const animateProgress = (value, duration) =>
  withTiming(value, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never })

/** Calls `onSend` after a 3-second hold. A screen reader activates it and confirms in a dialog. */
export function SosHoldButton({ groupName, onSend }) {
  const { t } = useTranslation()
  const { clock, haptics } = usePlatform()
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  const progress = useSharedValue(0)
  const [isHeld, setIsHeld] = useState(false)
  const [isConfirming, setIsConfirming] = useState(false)

  useEffect(() => {
    progress.set(isHeld ? animateProgress(1, HOLD_DURATION_MS) : animateProgress(0, RESET_DURATION_MS))
    if (!isHeld) return undefined
    const timerIds = TICK_TIMES_MS.map((delayMs) => clock.setTimeout(() => haptics.vibrate(TICK_VIBRATION_MS), delayMs))
    return () => timerIds.forEach((timerId) => clock.clearTimeout(timerId))
  }, [clock, haptics, isHeld, progress])

  function handleSend() {
    setIsConfirming(false)
    onSend()
    haptics.vibrate(SEND_VIBRATION_MS)
  }

  const holdGesture = useLongPressGesture({
    testID: 'sos-hold',
    minDuration: HOLD_DURATION_MS,
    // A cold or shaking thumb may wander over the whole disc, and a new fix can move the disc.
    maxDistance: DISC_SIZE,
    shouldCancelWhenOutside: false,
    disableReanimated: true,
    onBegin: () => setIsHeld(true),
    onActivate: handleSend,
    onFinalize: () => setIsHeld(false)
  })

  // Takes the touch early, or the scroll view would cancel the hold at the thumb's first slip.
  const captureGesture = useLongPressGesture({
    minDuration: CAPTURE_DURATION_MS,
    maxDistance: DISC_SIZE,
    shouldCancelWhenOutside: false
  })
  const gesture = useSimultaneousGestures(captureGesture, holdGesture)

  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isMotionReduced ? 1 : 1 - (1 - HELD_DISC_SCALE) * progress.get() }]
  }))

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={t('sos:hold.send')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => setIsConfirming(true)}
          onAccessibilityTap={() => setIsConfirming(true)}
        >
          <ProgressRing size={RING_SIZE} progress={progress} color="sosText">
            <Animated.View style={[styles.disc, discStyle]}>
              <Text variant="displayLarge" color="onSos" maxFontSizeMultiplier={1}>
                {t('sos:title')}
              </Text>
              <Text face="medium" color="onSos" align="center" maxFontSizeMultiplier={1}>
                {isHeld ? t('sos:hold.keepHolding') : t('sos:hold.label')}
              </Text>
            </Animated.View>
          </ProgressRing>
        </View>
      </GestureDetector>
      <ConfirmDialog
        visible={isConfirming}
        icon="alert-octagon"
        iconTone="sos"
        title={t('sos:hold.confirmTitle', { group: groupName })}
        message={t('sos:hold.explanation')}
        confirmLabel={t('sos:hold.send')}
        cancelLabel={t('common:actions.notNow')}
        onConfirm={handleSend}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}

const createStyles = ({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    paddingHorizontal: 10,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.sos,
    userSelect: 'none'
  }
})
