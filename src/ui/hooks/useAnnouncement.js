import { useContext, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { NavigationContext } from '@react-navigation/native'

/**
 * Has a screen reader speak `text` when it appears or changes, unless its screen is covered by another.
 * iOS has no live regions, and `Text` ignores `aria-live` on both systems.
 */
export function useAnnouncement(text) {
  // A sheet or dialog can be outside every screen.
  const navigation = useContext(NavigationContext)

  useEffect(() => {
    if (text && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(text)
    }
  }, [navigation, text])
}
