import { useContext, useEffect, useState } from 'react'
import { Keyboard, Pressable, StyleSheet } from 'react-native'

import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Portal } from 'react-native-paper'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { useAppTheme } from '../styles'
import { useBackHandler } from './hooks/useBackHandler'
import { OverlayCountContext } from './OverlayHost'

// withTiming follows the system's reduced motion setting.
const TRANSITION = { duration: 250, easing: Easing.out(Easing.cubic) }

/**
 * The modal layer of BottomSheet and ConfirmDialog. It hides while its screen is not focused.
 * The content fades in and rises by `slideDistance`.
 */
export function Overlay({ visible, onDismiss, label, slideDistance, containerStyle, contentStyle, children }) {
  const { colors } = useAppTheme()
  const insets = useSafeAreaInsets()
  const navigation = useContext(NavigationContext)
  const route = useContext(NavigationRouteContext)
  const setOverlayCount = useContext(OverlayCountContext)
  const isOpen = useIsFocused() && visible
  const [isMounted, setIsMounted] = useState(isOpen)
  const progress = useSharedValue(0)
  if (isOpen && !isMounted) setIsMounted(true)

  // Callers clear their selection on dismissal; the last content stays during the exit transition.
  const [lastChildren, setLastChildren] = useState(children)
  if (isOpen && lastChildren !== children) setLastChildren(children)

  useBackHandler(isOpen, onDismiss)

  useEffect(() => {
    if (!isOpen) return undefined
    setOverlayCount((count) => count + 1)
    progress.set(withTiming(1, TRANSITION))
    return () => {
      setOverlayCount((count) => count - 1)
      progress.set(
        withTiming(0, TRANSITION, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsMounted, false)
        })
      )
    }
  }, [isOpen, progress, setOverlayCount])

  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }]
  }))

  if (!isMounted) return null

  // Portal content renders outside the screen, so the screen's navigation contexts are passed on.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <KeyboardAvoidingView
            aria-hidden={!isOpen}
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[
              StyleSheet.absoluteFill,
              { paddingTop: insets.top + 16, pointerEvents: isOpen ? 'auto' : 'none' },
              containerStyle
            ]}
          >
            <Animated.View
              aria-hidden
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
            >
              <Pressable onPress={onDismiss} style={StyleSheet.absoluteFill} />
            </Animated.View>
            <Animated.View
              role="dialog"
              accessibilityViewIsModal
              aria-label={label}
              onAccessibilityEscape={onDismiss}
              style={[contentStyle, transitionStyle]}
            >
              {lastChildren}
            </Animated.View>
          </KeyboardAvoidingView>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}
